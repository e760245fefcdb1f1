import { setUpRules } from '../support/rules';

setUpRules().table('weatherCache', {
  doc: () => ({ key: '10.03,105.78', series: '{}' }),
  allow: {},
});
