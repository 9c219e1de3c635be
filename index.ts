// First, so that on the web SQLite's worker loads while the router starts.
import 'expo-sqlite';
import 'expo-router/entry';
