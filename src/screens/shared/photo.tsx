import { t } from '@lingui/core/macro';
import { useLocalSearchParams, usePathname } from 'expo-router';
import { use, useEffect, useRef, useState, type ComponentProps } from 'react';
import { useFormContext } from 'react-hook-form';
import { pickPhoto } from '@/engine/photo-recovery';
import { addPhoto, releasePhoto } from '@/engine/photos';
import { Button } from '@/ui/button';
import { Tile } from '@/ui/icon';
import type { InputProps } from '@/ui/input';
import { Inline } from '@/ui/layout';
import { toast } from '@/ui/overlays';
import { Text } from '@/ui/text';
import { useEngine } from './engine-context';
import { Field } from './fields';
import { FormWork } from './form-work';
import { useAction } from './use-action';

export function PhotoTile({
  photo,
  ...tile
}: ComponentProps<typeof Tile> & { photo?: string | null }) {
  const { photos } = useEngine();
  const [shown, show] = useState<{ photo: string; uri: string | null }>();
  useEffect(() => {
    if (photo) photos.uri(photo).then((uri) => show({ photo, uri }), console.warn);
  }, [photos, photo]);
  return <Tile {...tile} uri={shown?.photo === photo ? shown?.uri : null} />;
}

function PhotoInput({ value, onChange, size }: InputProps<string> & { size: number }) {
  const engine = useEngine();
  const run = useAction();
  const pathname = usePathname();
  const params = useLocalSearchParams();
  const { getValues } = useFormContext();
  const added = useRef<string[]>([]);
  useEffect(() => {
    const names = added.current;
    return () => names.forEach(releasePhoto);
  }, []);
  const work = use(FormWork);
  const [isBusy, setBusy] = useState(false);
  async function add(source: 'camera' | 'library') {
    const picked = await pickPhoto(engine, source, { pathname, params, values: getValues() });
    if (picked === 'denied') toast(t`Camera access is off. You can save without a photo.`);
    if (picked === 'unreadable') toast(t`This file cannot be read as a picture. Choose another.`);
    if (typeof picked === 'string') return;
    const name = await addPhoto(engine, picked.jpeg);
    added.current.push(name);
    onChange(name);
  }
  const pick = (source: 'camera' | 'library') =>
    run(() => {
      const adding = add(source);
      work.add(adding);
      setBusy(true);
      return adding.finally(() => {
        work.delete(adding);
        setBusy(false);
      });
    });
  return (
    <Inline>
      {value ? <PhotoTile photo={value} icon="plant" tone="neutral" size={size} /> : null}
      <Button label={t`Take photo`} onPress={() => pick('camera')} />
      <Button label={t`Choose photo`} onPress={() => pick('library')} />
      {value ? (
        <Button tone="alarm" label={t`Remove photo`} onPress={() => onChange(null)} />
      ) : null}
      {isBusy && <Text variant="detail">{t`Preparing the photo…`}</Text>}
    </Inline>
  );
}

export const PhotoField = ({ size = 72 }: { size?: number }) => (
  <Field<string> name="photo" label={t`Photo`}>
    {(input) => <PhotoInput {...input} size={size} />}
  </Field>
);
