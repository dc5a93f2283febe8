const app = require('@perron/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = app.transformer.getTransformOptions;

module.exports = config;
