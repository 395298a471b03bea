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

/** At the start, the form that the app was ended in, with the photo if one was taken for it. */
export async function recoverForm(engine: Engine) {
  const { takePending } = engine.device.photos;
  const form = takePending && (await waitingForm.read(engine.db));
  if (!form) return null;
  // What was typed comes back even if the photo cannot be read.
  const picked = await takePending().catch(console.warn);
  const photo = typeof picked === 'object' ? await addPhoto(engine, picked.jpeg) : null;
  await waitingForm.write(engine.db, null);
  return { ...form, values: { ...form.values, ...(photo && { photo }) }, hasPhoto: photo !== null };
}
