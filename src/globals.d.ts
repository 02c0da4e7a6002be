// React Native provides this monotonic clock, but its type definitions do not declare it.
declare const performance: { now(): number };
