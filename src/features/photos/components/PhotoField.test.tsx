import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { GUEST, setViewer } from '@/api';
import { SettingsContext } from '@/config';
import { DeviceContext } from '@/device';
import { i18n } from '@/i18n';

import { startApi } from '../../../../test/app/startApi';

import { PhotoField } from './PhotoField';

const { t } = i18n;

function Form() {
  const { control } = useForm({ defaultValues: { photos: [] } });
  return <PhotoField control={control} name="photos" max={2} />;
}

function showField(gallery) {
  const { files } = startApi();
  setViewer({ ...GUEST, uid: 'ba' });
  const images = {
    capture: async () => ({ status: 'cameraRefused' }),
    choose: async () => ({ status: 'picked', uris: gallery }),
    open: async uri =>
      uri.endsWith('.gif')
        ? null
        : { width: 8, height: 6, encode: async () => btoa(uri), close() {} },
  };
  render(
    <DeviceContext value={{ images }}>
      <SettingsContext value={{}}>
        <Form />
      </SettingsContext>
    </DeviceContext>,
  );
  return () => [...files.values()].map(atob);
}

const press = name => userEvent.press(screen.getByRole('button', { name }));

test('a refused camera opens the gallery, and says so', async () => {
  const kept = showField(['a.jpg']);
  await press(t('photos.take'));
  await screen.findByText('1/2');
  expect(screen.getByText(t('photos.cameraRefused'))).toBeOnTheScreen();
  expect(kept()).toEqual(['a.jpg']);
});

test('a file that is no photo is explained, and the others are kept', async () => {
  const kept = showField(['a.jpg', 'b.gif', 'c.jpg']);
  await press(t('photos.choose'));
  await screen.findByText(t('photos.wrongFormat'));
  expect(kept()).toEqual(['a.jpg', 'c.jpg']);
});

test('the field stops at its limit until a photo is removed', async () => {
  const kept = showField(['a.jpg', 'b.jpg', 'c.jpg']);
  await press(t('photos.choose'));
  await screen.findByText(t('photos.tooMany', { count: 2 }));
  expect(kept()).toEqual(['a.jpg', 'b.jpg']);
  expect(screen.queryByText(t('photos.choose'))).toBeNull();

  await press(t('photos.remove', { position: 1 }));
  expect(screen.getByText('1/2')).toBeOnTheScreen();
  expect(screen.getByText(t('photos.choose'))).toBeOnTheScreen();
});
