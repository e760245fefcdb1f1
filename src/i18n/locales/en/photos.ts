import type { English } from '../../types';

export const photos: English<'photos'> = {
  label: 'Photos',
  add: 'Add a photo',
  take: 'Take photo',
  choose: 'Pick photo',
  preparing: 'Preparing the photo…',
  numbered: 'Photo {{position}} of {{total}}',
  view: 'View photo {{position}} of {{total}}',
  remove: 'Remove photo {{position}}',
  previous: 'Previous photo',
  next: 'Next photo',
  zoomHint: 'Tap twice to zoom in',
  cameraRefused: 'The camera didn’t open. You can still choose a photo from your phone.',
  allowCamera: 'Allow the camera',
  wrongFormat: 'Only JPEG and PNG photos can be used. Choose another photo.',
  unreadable: 'The photo is damaged and won’t open. Take it again or choose another.',
  notAPhoto: 'A photo is damaged and can’t be sent. Remove it and choose another.',
  tooLarge: 'The photo is too large to send. Choose another photo.',
  tooMany_one: 'There was room for only {{count}} photo, so the rest weren’t added.',
  tooMany_other: 'There was room for only {{count}} photos, so the rest weren’t added.',
  failed: 'The photo wasn’t added. Check that your phone has free space, then try again.',
};
