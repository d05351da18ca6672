import { buildServer } from '../../services/apiServer';
import { writeContactSheets } from './contactSheets';
import { exportPreview } from './exportPreview';

/** Builds what every test runs, and returns the teardown that tiles this run's screenshots. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  await Promise.all([buildServer(), exportPreview()]);
  const startTime = new Date();
  return () => writeContactSheets(startTime);
}
