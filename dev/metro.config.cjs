module.exports = require('../mobile/metro.base')(__dirname);
