const DEVELOPMENT_FILE = /^(dev|test)\/|\.test\.tsx?$/;
// Two builds of one installed copy would each keep their own list of apps, as two copies would.
const FIREBASE_APP = /(^|\/)node_modules\/@firebase\/app\/dist\/.*\.[cm]?js$/;

/** What is wrong with a release bundle made of these files, given from the project's root. */
export function releaseFaults(files: string[]): string[] {
  const own = files.filter(file => !file.includes('node_modules/'));
  const faults = own
    .filter(file => DEVELOPMENT_FILE.test(file))
    .map(file => `holds ${file}`);
  const firebaseApps = files.filter(file => FIREBASE_APP.test(file));
  if (firebaseApps.length > 1) {
    faults.push(`holds more than one @firebase/app: ${firebaseApps.join(', ')}`);
  }
  if (!own.some(file => file.startsWith('domain/'))) {
    faults.push("names none of the project's files, so it can't be checked");
  }
  return faults;
}
