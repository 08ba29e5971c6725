import { execFileSync } from 'node:child_process';

/** Builds the production preview into `dev/dist/`, unless `SKIP_PREVIEW_BUILD` is set. */
export default function buildPreview() {
  if (process.env.SKIP_PREVIEW_BUILD) return;
  execFileSync('npm', ['run', 'build:preview'], {
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production' },
  });
}
