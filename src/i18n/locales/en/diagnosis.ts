import type { English } from '../../types';

export const diagnosis: English<'diagnosis'> = {
  title: 'Diagnose a plant',
  signInReason: 'Sign in to diagnose pests and diseases from a photo, for free.',
  intro: 'Photograph the sick part',
  introText: 'From one sharp photo, the app suggests the problem and what to do.',
  tips: {
    close: 'Get close to the spot',
    light: 'Good light, no glare',
    steady: 'Hold the phone still',
  },
  photo: 'Photo of the plant',
  changePhoto: 'Change',
  dropPhoto: 'Remove',
  whichCrop: 'Which crop is this?',
  notCovered:
    'The app can’t diagnose this crop yet. In the next step you can send the photo to an expert.',
  run: 'Diagnose',
  working: 'Looking at the photo…',
  workingText: 'It takes a little longer on a weak signal.',
  photoKept: 'The photo is kept on this phone. You can try again later.',
  result: 'Diagnosis',
  unsaved: 'Unsaved results',
  unsavedNote: 'An unsaved result is deleted after a day.',
  confidence: 'Confidence',
  likelihood: {
    high: 'Very likely',
    fair: 'Likely',
    possible: 'Possible',
    low: 'Unlikely',
  },
  advisory:
    'This result is advisory and can be wrong. Compare it with the plant, or ask an expert, before buying any product.',
  readMore: 'Look-alikes and prevention',
  others: 'Other possibilities',
  askExpert: 'Ask an expert with this photo',
  save: 'Save result',
  saved: 'Saved to history',
  another: 'New photo',
  notSure: 'Not sure. Ask an expert',
  notSureBecause: 'Not sure: {{reason}}',
  doubt: {
    lowConfidence: {
      short: 'the signs are unclear',
      text: 'The signs in this photo aren’t clear enough to name the problem.',
    },
    looksHealthy: {
      short: 'it looks healthy',
      text: 'The part in the photo looks healthy. Trouble in the roots or stem, or at an early stage, may not show.',
    },
    notAPlant: {
      short: 'no plant was seen',
      text: 'The app can’t see a crop in this photo.',
    },
    otherCrop: {
      short: 'it may be another crop',
      text: 'This doesn’t look like the crop that you chose. Check the crop, or get closer.',
    },
    tooDark: {
      short: 'the photo is too dark',
      text: 'The photo is too dark. Take another in good light.',
    },
    blurred: {
      short: 'the photo is blurred',
      text: 'The photo is blurred. Hold still, tap the spot to focus and take another.',
    },
    cropNotCovered: {
      short: 'this crop isn’t covered',
      text: 'The app can’t diagnose this crop yet.',
    },
  },
  history: {
    title: 'Diagnosis history',
    invite: 'Diagnose a photo',
    none: 'No saved results',
    noneText: 'After a diagnosis, tap Save to keep it here.',
  },
  deleteTitle: 'Delete this result?',
  goneTitle: 'This result is gone',
  fault: {
    gone: 'This result is gone. Diagnose the plant again.',
    otherPhoto: 'This is not the photo that was diagnosed.',
  },
};
