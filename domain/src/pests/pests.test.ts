import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FORBIDDEN } from '../../../test/support/pesticides';
import { foldText, LANGUAGES } from '../text';

import { COVERED_CROPS, findPest, PESTS } from '.';

// No text needs a figure or a measure, so any of either is taken for a dose.
const DOSE = /\d|%|(?<!\p{L})(ml|cc|kg|gam|grams?|lít|litres?|muỗng|spoons?)(?!\p{L})/iu;

const textsOf = pest =>
  [pest.name, pest.symptoms, pest.lookAlikes, pest.treatment, pest.prevention].flatMap(
    text => LANGUAGES.map(language => text[language]),
  );
const TEXTS = PESTS.flatMap(textsOf);

describe('the guide and the model', () => {
  const readCrops = () =>
    JSON.parse(
      readFileSync(join(__dirname, '../../../functions/model/card.json'), 'utf8'),
    ).crops;

  it('cover the same crops', () => {
    expect([...COVERED_CROPS].sort()).toEqual(Object.keys(readCrops()).sort());
  });

  it('have one entry for each label, and mark the entries that have no label', () => {
    const modelled = Object.entries(readCrops()).flatMap(([crop, { labels }]) =>
      Object.keys(labels)
        .filter(label => label !== 'healthy')
        .map(label => `${crop}/${label}`),
    );
    const written = PESTS.filter(pest => !pest.guideOnly).map(
      ({ crop, label }) => `${crop}/${label}`,
    );
    expect(written.sort()).toEqual(modelled.sort());
  });
});

describe('findPest', () => {
  it('tells apart crops that share a label', () => {
    expect(findPest('coffee', 'rust').name.en).toBe('Coffee leaf rust');
    expect(findPest('bean', 'rust').name.en).toBe('Bean rust');
    expect(findPest('rice', 'rust')).toBeUndefined();
  });

  it.each(['brown-planthopper', 'leaf-folder'])('knows %s from the guide only', label => {
    expect(findPest('rice', label).guideOnly).toBe(true);
  });
});

describe('the texts', () => {
  it('are all there in both languages, with composed marks', () => {
    expect(TEXTS.filter(text => !text || text !== text.normalize('NFC'))).toEqual([]);
  });

  it('name no banned, withdrawn or doubtful pesticide', () => {
    expect(TEXTS.filter(text => FORBIDDEN.test(foldText(text)))).toEqual([]);
  });

  it.each(['Phun 2,4-D', 'thuốc 2.4D', '2,4D', 'Rải FURADAN', 'Thiophanate-methyl'])(
    'would be caught saying "%s"',
    text => expect(foldText(text)).toMatch(FORBIDDEN),
  );

  it('give no dose', () => {
    expect('pha nửa lít một phuy').toMatch(DOSE);
    expect(TEXTS.filter(text => DOSE.test(text))).toEqual([]);
  });

  it.each([
    ['cassava', 'brown-streak'],
    ['maize', 'streak-virus'],
  ])('send %s %s, unreported in Vietnam, to an expert', (crop, label) => {
    const { symptoms, treatment } = findPest(crop, label);
    expect(symptoms.en).toContain('no report from Vietnam');
    expect(symptoms.vi).toContain('châu Phi');
    expect(treatment.en).toContain('ask an expert');
    expect(treatment.vi).toContain('hỏi chuyên gia');
  });
});
