import { useState } from 'react';
import type { ImportFile } from '@/core/import/sheet';
import { ChooseFile } from './choose-file';
import { ImportPreview } from './import-preview';
import { ImportReport } from './import-report';

/** One route for all three steps, so that the importer's code is loaded here and nowhere else. */
export function ImportScreen() {
  const [file, setFile] = useState<ImportFile | null>(null);
  const [runId, setRunId] = useState<string | null>(null);
  function showReport(id: string) {
    setRunId(id);
    setFile(null);
  }
  if (runId) return <ImportReport runId={runId} onClose={() => setRunId(null)} />;
  if (file) return <ImportPreview file={file} onDone={showReport} onClose={() => setFile(null)} />;
  return <ChooseFile onFile={setFile} onRun={setRunId} />;
}
