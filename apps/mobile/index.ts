import './src/security/runtime';
import 'expo-router/entry';
