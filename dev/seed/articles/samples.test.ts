import { articleSchema } from '@duocmua/domain/articles';
import { foldText } from '@duocmua/domain/text';

import { FORBIDDEN } from '../../../test/support/pesticides';

import { NEWS } from './news';
import { TECHNIQUES } from './techniques';

test.each([...NEWS, ...TECHNIQUES])(
  "$id names no banned pesticide and passes the editor's form unchanged",
  ({ title, text }) => {
    expect(foldText(`${title} ${text}`)).not.toMatch(FORBIDDEN);
    const typed = { kind: 'news', crop: null, title, text };
    expect(articleSchema.parse(typed)).toEqual(typed);
  },
);
