rules_version = '2';

// No client touches Firestore. An owner reads and writes through the functions, which take the uid
// from the token. A direct write would skip the schemas, the sequence and the tombstones.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
