import { foldText } from '@duocmua/domain/text';

// Banned, withdrawn or proposed for withdrawal in Vietnam, then local and trade names.
const NEVER_NAMED = `
  aldrin, BHC, lindane, cadmium, carbofuran, chlordane, chlordimeform, DDT, dieldrin,
  endosulfan, endrin, heptachlor, isobenzan, isodrin, lead, methamidophos, parathion,
  monocrotophos, pentachlorophenate, pentachlorophenol, phosphamidon, polychlorocamphene,
  trichlorfon, arsenic, captan, captafol, hexachlorobenzene, mercury, selenium, thallium,
  2 4 5 T, carbendazim, benomyl, thiophanate, 2 4 D, paraquat, acephate, diazinon, malathion,
  zinc phosphide, chlorpyrifos, fipronil, glyphosate, carbosulfan, benfuracarb, mancozeb,
  zineb, maneb, ziram, propineb, chlorothalonil, carbaryl, thiodicarb, atrazine, acetochlor,
  cadimi, hợp chất chì, asen, thạch tín, thủy ngân, selen, tali, phốt phua kẽm,
  Furadan, Vifuran`
  .split(',')
  .map(name => foldText(name).replaceAll(' ', '\\W*'));

/** Matches folded text. */
export const FORBIDDEN = new RegExp(`\\b(${NEVER_NAMED.join('|')})\\b`);
