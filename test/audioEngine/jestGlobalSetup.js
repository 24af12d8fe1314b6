const { buildHost } = require('./buildHost');

// Jest runs this only when an audio test is selected. It keeps compilation out of test timeouts.
module.exports = async () => {
  buildHost();
};
