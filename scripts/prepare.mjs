// npm runs this after every install in a clone, where there is nothing to do.
// It is also the only script that runs when another project installs this one
// from a git URL, and then the package has yet to be built.
import { execSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';

const project = process.env.npm_config_local_prefix ?? '.';
const isClone =
  existsSync(project) && realpathSync(project) === realpathSync('.');

if (!isClone) execSync('npm run --silent build', { stdio: 'inherit' });
