const Sequencer = require('@jest/test-sequencer').default;

const isLongest = (test) => test.path.endsWith('screens.test.js');

// A fresh clone has no timings, so Jest would go by file size and leave the longest to run alone at the end.
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((one, other) => isLongest(other) - isLongest(one));
  }
};
