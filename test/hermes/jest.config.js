const { projects } = require('../../jest.config');

const nodeProject = projects.find(({ displayName }) => displayName === 'node');

module.exports = {
  ...nodeProject,
  displayName: 'hermes',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/hermes/*.spec.ts'],
  maxWorkers: 1,
  // Covers three Metro builds with a cold cache.
  testTimeout: 900_000,
};
