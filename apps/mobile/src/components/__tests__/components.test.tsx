import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { Image } from 'react-native';
import { renderWithProviders } from '../../__tests__/render.tsx';
import { RequestError } from '../../services/request-error.ts';
import { CachedImage } from '../CachedImage.tsx';
import { CodeInput } from '../CodeInput.tsx';
import { LocationFields } from '../LocationFields.tsx';
import { QueryView } from '../QueryView.tsx';
import { Text } from '../Text.tsx';

describe('CodeInput', () => {
  it.each(['012345', ' 012 345\n', '012-345', '０１２３４５', 'Valid for 10 minutes: 012345.'])(
    'accepts the paste %j',
    (text) => {
      const onComplete = jest.fn();
      renderWithProviders(
        <CodeInput label="Code" value="" onChange={() => {}} onComplete={onComplete} />,
      );
      fireEvent.changeText(screen.getByLabelText('Code'), '01234');
      fireEvent.changeText(screen.getByLabelText('Code'), text);
      expect(onComplete.mock.calls).toEqual([['012345']]);
    },
  );
});

describe('QueryView', () => {
  function renderFailedQuery(code, data) {
    const query = {
      data,
      error: new RequestError(code, ''),
      dataUpdatedAt: Date.now(),
      refetch: jest.fn(),
    };
    renderWithProviders(<QueryView query={query}>{(text) => <Text>{text}</Text>}</QueryView>);
    return query;
  }

  it('explains a failure and offers a retry', () => {
    const query = renderFailedQuery('REQUEST_TIMEOUT');
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Try again'));
    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps cached data after a failed refresh', () => {
    renderFailedQuery('INTERNAL_ERROR', 'Cached reply');
    expect(screen.getByText('Could not refresh')).toBeOnTheScreen();
    expect(screen.getByText('Cached reply')).toBeOnTheScreen();
  });

  it('hides cached data of a resource that is no longer shared', () => {
    renderFailedQuery('NOT_FOUND', 'Cached reply');
    expect(screen.getByText('Not found')).toBeOnTheScreen();
    expect(screen.queryByText('Cached reply')).toBeNull();
  });
});

describe('CachedImage', () => {
  const listImages = () => screen.UNSAFE_queryAllByType(Image);
  const listUris = () => listImages().map((image) => image.props.source.uri);

  it('keeps the previous image until the next has loaded, then releases it', async () => {
    const releasedUris = [];
    const mediaCache = {
      openMedia: async (_key, uri) => ({ uri, release: () => releasedUris.push(uri) }),
    };
    renderWithProviders(<CachedImage url="/first.jpg" label="Sky" />, { platform: { mediaCache } });
    await waitFor(() => expect(listUris()).toEqual(['/first.jpg']));
    fireEvent(listImages()[0], 'load');

    screen.rerender(<CachedImage url="/second.jpg" label="Sky" />);
    await waitFor(() => expect(listUris()).toEqual(['/first.jpg', '/second.jpg']));
    fireEvent(listImages()[1], 'load');
    expect(listUris()).toEqual(['/second.jpg']);
    expect(releasedUris).toEqual(['/first.jpg']);
  });
});

describe('LocationFields', () => {
  function LocationForm() {
    const form = useForm({ defaultValues: { lat: '', lon: '', elevationM: '' } });
    return (
      <FormProvider {...form}>
        <LocationFields />
      </FormProvider>
    );
  }

  function requestLocation(result) {
    renderWithProviders(<LocationForm />, {
      platform: { locationProvider: { getCurrentLocation: async () => result } },
    });
    fireEvent.press(screen.getByText('Use my location'));
  }

  it('fills in the position, and leaves an unknown elevation empty', async () => {
    requestLocation({ status: 'granted', lat: 48.2, lon: -122.6, elevationM: null });
    await waitFor(() => expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-122.6'));
    expect(screen.getByLabelText('Elevation')).toHaveDisplayValue('');
  });

  it('asks for manual entry when the permission is denied', async () => {
    requestLocation({ status: 'denied' });
    expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
  });
});
