export {createAsyncStorage as openStorage} from '@react-native-async-storage/async-storage';
