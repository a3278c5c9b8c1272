module.exports = require('@swipe-remote/app/babel.config');
