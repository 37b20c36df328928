#!/usr/bin/env node
import { createRequire } from 'node:module';
import { Command } from 'commander';
import { OperatorError } from '../operatorError.js';
import { loadEnvFile } from '../settings/envFile.js';
import { addAccountCommands } from './account.js';
import { addLocateCommand } from './locate.js';
import { addParseCommand } from './parse.js';
import { addServeCommand } from './serve.js';
import { addSurveyCommands } from './survey.js';

const { description, version } = createRequire(import.meta.url)('../../../package.json');

loadEnvFile();

const program = new Command('land-locator').description(description).version(version);
addServeCommand(program);
addLocateCommand(program);
addParseCommand(program);
addSurveyCommands(program);
addAccountCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
