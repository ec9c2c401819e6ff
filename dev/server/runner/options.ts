import { SetupError } from './run';

const FLAGS = ['--throwaway', '--lan', '--no-demo'];

export interface Options {
  throwaway: boolean;
  lan: boolean;
  demo: boolean;
}

export function readOptions(): Options {
  const given = process.argv.slice(2);
  const unknown = given.find((flag) => !FLAGS.includes(flag));
  if (unknown) throw new SetupError(`There is no option ${unknown}. Choose from ${FLAGS.join(', ')}.`);
  return {
    throwaway: given.includes('--throwaway'),
    lan: given.includes('--lan'),
    demo: !given.includes('--no-demo'),
  };
}
