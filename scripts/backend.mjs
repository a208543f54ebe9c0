// Runs its arguments as a command in the server's Poetry environment, and names a missing prerequisite.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (!existsSync('backend/.venv') && !process.env.VIRTUAL_ENV && !process.env.CONDA_PREFIX) {
  exitWithMessage("The server's packages are missing: install Poetry 2, then run `poetry -C backend install`.");
}

const { error, status } = spawnSync('poetry', ['-C', 'backend', 'run', ...process.argv.slice(2)], { stdio: 'inherit' });
if (error) exitWithMessage('Poetry is not on PATH: install it with `pipx install poetry`.');
process.exit(status ?? 1);
