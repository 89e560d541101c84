import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderWithProviders } from '../../../__tests__/render.tsx';
import { ArDenialNotice, ArToggle } from '../ar/ArControls.tsx';
import { useArMode } from '../ar/useArMode.ts';

function ArControls() {
  const arMode = useArMode();
  return (
    <>
      <ArDenialNotice {...arMode} />
      <ArToggle {...arMode} />
    </>
  );
}

it('disables AR after motion access is refused, until the user opens the settings', async () => {
  const orientationSensor = { requestPermission: async () => false };
  renderWithProviders(<ArControls />, { platform: { orientationSensor } });
  fireEvent.press(screen.getByRole('button', { name: 'AR' }));
  await screen.findByText('AR needs the compass');
  expect(screen.getByRole('button', { name: 'AR' })).toBeDisabled();

  fireEvent.press(screen.getByRole('button', { name: /settings/i }));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'AR' })).toBeEnabled();
});
