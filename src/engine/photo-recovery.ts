import * as v from 'valibot';
import { localState } from '@/store/local-state';
import type { Engine } from './engine';
import { addPhoto } from './photos';

const formSchema = v.object({
  pathname: v.string(),
  params: v.record(v.string(), v.union([v.string(), v.array(v.string())])),
  values: v.record(v.string(), v.unknown()),
});
export type OpenForm = v.InferOutput<typeof formSchema>;

const waitingForm = localState('formWaitingForPhoto', formSchema);

/** Android may end the app while the camera is open, so the form is put by until that returns. */
export async function pickPhoto(engine: Engine, source: 'camera' | 'library', form: OpenForm) {
  const { photos } = engine.device;
  if (!photos.takePending) return photos.pick(source);
  await waitingForm.write(engine.db, form);
  try {
    return await photos.pick(source);
  } finally {
    await waitingForm.write(engine.db, null).catch(console.warn);
  }
}

/** The form that the app was ended in, with the photo that was taken for it. */
export async function recoverForm(engine: Engine): Promise<OpenForm | null> {
  const { takePending } = engine.device.photos;
  const form = takePending && (await waitingForm.read(engine.db));
  const picked = form && (await takePending());
  if (!picked || typeof picked === 'string') return null;
  const photo = await addPhoto(engine, picked.jpeg);
  await waitingForm.write(engine.db, null);
  return { ...form, values: { ...form.values, photo } };
}
