const Sequencer = require('@jest/test-sequencer').default;

const isSlow = ({ path }) => Number(/twoDevices|savingModel|capture|background/.test(path));

/** With no earlier run to go by, Jest starts the largest files first, and the slowest here are small. */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((one, other) => isSlow(other) - isSlow(one));
  }
};
