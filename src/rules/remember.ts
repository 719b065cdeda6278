/** Works out an object's answer once, and keeps it for as long as the object lives. */
export function remembered<Key extends object, Answer>(
  workOut: (key: Key) => Answer,
): (key: Key) => Answer {
  const answers = new WeakMap<Key, Answer>();
  return key => {
    const answer = answers.get(key) ?? workOut(key);
    answers.set(key, answer);
    return answer;
  };
}
