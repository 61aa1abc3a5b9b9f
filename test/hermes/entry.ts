import 'expo/src/winter';
import { runCoreJob } from './runCoreJob';

runCoreJob().then(
  (result) => console.log(JSON.stringify(result)),
  (error) => console.log(`${error.stack}\n${error.cause?.stack}`),
);
