import type { Paper } from '@/device/printer/port';
import type { Engine } from '../engine';

export type Delivery = 'print' | 'pdf';

export async function deliver(engine: Engine, paper: Paper, delivery: Delivery): Promise<void> {
  const { printer, files } = engine.device;
  if (delivery === 'print' || !printer.toPdf) return printer.print(paper);
  const name = paper.title.replace(/[\s"#%*./:<>?[\\\]^`{|}]+/g, '-');
  await files.share(`${name}-${engine.today()}.pdf`, [await printer.toPdf(paper)]);
}
