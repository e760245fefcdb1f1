import { cropName } from '@duocmua/domain/crops';
import { PESTS } from '@duocmua/domain/pests';
import { indexTerms, queryTerms } from '@duocmua/domain/search';
import { foldText } from '@duocmua/domain/text';

import type { CropId } from '@duocmua/domain/crops';
import type { Pest } from '@duocmua/domain/pests';
import type { Language } from '@duocmua/domain/text';

// People ask for "bệnh đạo ôn trên cây lúa", where the entry is only "Đạo ôn".
const FILLER = ['benh', 'cay', 'tren', 'bi', 'hai', 'con', 'disease', 'in', 'of'];

/** Ignores marks and case. With no text, every entry of the crop matches by name. */
export function searchPests(
  text: string,
  crop: CropId | null,
  language: Language,
): { byName: Pest[]; bySymptom: Pest[] } {
  // Rust is spelt both ways.
  const typed = foldText(text).replace(/\bri sat\b/, 'gi sat');
  const wanted = queryTerms(typed).filter(term => !FILLER.includes(term));
  const pests = PESTS.filter(pest => !crop || pest.crop === crop);

  function matches({ name, crop: host }: Pest, ...more: string[]): boolean {
    const terms = indexTerms([
      name[language],
      name.vi,
      cropName(host, language),
      ...more,
    ]);
    return wanted.every(term => terms.includes(term));
  }

  const byName = pests.filter(pest => wanted.length === 0 || matches(pest));
  const bySymptom = pests.filter(
    pest => !byName.includes(pest) && matches(pest, pest.symptoms[language]),
  );
  return { byName, bySymptom };
}
