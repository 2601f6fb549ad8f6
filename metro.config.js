const {getDefaultConfig} = require('expo/metro-config');
const {getApiUrl} = require('./scripts/apiUrl');

// Gradle and Xcode both bundle through this file, so an invalid TAPEDROP_API_URL fails either build.
const apiUrl = getApiUrl(process.env);
process.env.EXPO_PUBLIC_API_URL = apiUrl;

const config = getDefaultConfig(__dirname);

// The URL is inlined at transform time, so it must be part of the transform cache key.
config.cacheVersion = apiUrl;

module.exports = config;
