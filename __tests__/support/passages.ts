/** A diary page in each of the four scripts, using only what all five fonts hold. */
export const PASSAGES = {
  latin:
    "Rain all day, so we stayed in. Mum phoned at 4:30 - she's well, and the plum jam finally set! Later I walked home the long way (past the well-lit bakery) and saw the first stars. WOW. Why don't I do that more often? Tomorrow: library, washing, a letter to Grandfather.",
  korean:
    '오늘은 바람이 참 좋았다. 퇴근길에 붕어빵을 세 마리 샀는데, 집에 오기도 전에 다 먹어 버렸다! 엄마에게 전화를 걸어 30분이나 이야기했다. 내일은 도서관에 가서 빌린 책을 돌려주고, 오랜만에 친구를 만나기로 했다. 왜 이렇게 시간이 빨리 갈까?',
  japanese:
    '帰り道、きれいな夕焼けを見た。駅前のパン屋でメロンパンを2つ買って、公園でゆっくり食べた。「明日も晴れるかな？」と母が言う。ねこがひざの上で寝てしまったので、しばらく動けなかった。ちょっとだけ、コーヒーを飲みすぎたかもしれない。',
  chinese:
    '今天和朋友去喝了珍珠奶茶，排隊排了20分鐘。下了一整天的雨，回家以後在窗邊看書、聽音樂。媽媽打電話來問：「週末要不要回來吃飯？」我說好！明天要早起，記得帶傘，還要把借來的書還給圖書館。',
};

/** Model-written, in two scripts that the fonts lack and whose letters often pass an em. */
export const WIDE_PASSAGES = {
  tamil:
    'இன்று காலை மழை கொட்டியது. அம்மாவுடன் சேர்ந்து தேநீர் குடித்தேன். மாலையில் கோயிலுக்குச் சென்றோம்.',
  malayalam:
    'ഇന്ന് രാവിലെ നല്ല മഴയായിരുന്നു. അമ്മയോടൊപ്പം ചായ കുടിച്ചു. വൈകുന്നേരം കൂട്ടുകാരോടൊപ്പം നടക്കാൻ പോയി.',
};

/** So many characters of a passage, read round and round from `start`. */
export const excerpt = (passage, start, length) =>
  `${passage} `
    .repeat(6)
    .slice(start % passage.length)
    .trimStart()
    .slice(0, length);
