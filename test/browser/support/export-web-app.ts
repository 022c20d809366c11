import { preparePhoneProject } from '../../../dev/phone-project';
import { exportBundles } from '../../../scripts/expo-cli';

export const WEB_DIRECTORY = '.cache/web';

/** Global setup: exports the app with the dev entry's stand-ins. `REUSE_WEB_BUILD=1` keeps the last export. */
export default function exportWebApp() {
  if (!process.env.REUSE_WEB_BUILD) exportBundles(preparePhoneProject(), ['web'], WEB_DIRECTORY);
}
