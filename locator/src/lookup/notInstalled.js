import { LocatorError } from '#plss';

export const notInstalled = () =>
  new LocatorError('survey_not_installed', 'Survey data for this land is not installed yet');
