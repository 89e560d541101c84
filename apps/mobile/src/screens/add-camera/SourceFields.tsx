import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { ChoiceRow } from '../../components/ChoiceRow.tsx';
import { Field } from '../../components/Field.tsx';
import { Group } from '../../components/Group.tsx';
import { Notice } from '../../components/Notice.tsx';
import { URL_INPUT_PROPS, VERBATIM_INPUT_PROPS } from '../../components/TextField.tsx';
import { CAMERA_SOURCES, type AddCameraValues } from './add-camera-form.ts';

const SOURCE_ICONS = {
  imageUrl: 'image-outline',
  polled: 'web',
  pushed: 'router-wireless',
} as const;

/** The camera's type, name and address. `onEdit` reports a change of the type or the address. */
export function SourceFields({ onEdit }: { onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<AddCameraValues>();
  const selectedSource = useWatch({ control, name: 'source' });

  function selectSource(source: AddCameraValues['source']): void {
    setValue('source', source);
    onEdit();
  }

  return (
    <>
      <Group title={t('addCamera.sourceGroup')}>
        {CAMERA_SOURCES.map((source) => (
          <ChoiceRow
            key={source}
            icon={SOURCE_ICONS[source]}
            title={t(`addCamera.sources.${source}.title`)}
            caption={t(`addCamera.sources.${source}.caption`)}
            isSelected={source === selectedSource}
            onPress={() => selectSource(source)}
          />
        ))}
      </Group>
      <Card title={t('addCamera.cameraGroup')}>
        <Field control={control} name="name" label={t('addCamera.name')} />
        {selectedSource === 'imageUrl' && (
          <Field
            control={control}
            name="imageUrl"
            label={t('addCamera.imageUrl')}
            hint={t('addCamera.imageUrlHint')}
            placeholder="https://example.org/allsky/image.jpg"
            onChange={onEdit}
            {...URL_INPUT_PROPS}
          />
        )}
        {selectedSource === 'polled' && (
          <>
            <Field
              control={control}
              name="baseUrl"
              label={t('addCamera.baseUrl')}
              hint={t('addCamera.baseUrlHint')}
              placeholder="https://example.org/indi-allsky"
              onChange={onEdit}
              {...URL_INPUT_PROPS}
            />
            <Field
              control={control}
              name="apiUser"
              label={t('addCamera.apiUser')}
              autoComplete="off"
              {...VERBATIM_INPUT_PROPS}
            />
            <Field
              control={control}
              name="apiKey"
              label={t('addCamera.apiKey')}
              hint={t('addCamera.apiKeyHint')}
              autoComplete="off"
              secureTextEntry
              {...VERBATIM_INPUT_PROPS}
            />
          </>
        )}
        {selectedSource === 'pushed' && <Notice title={t('addCamera.pushedHint')} />}
      </Card>
    </>
  );
}
