import {inEveryLanguage} from './inEveryLanguage';

export const jar = inEveryLanguage({
  en: {
    'jar.label_one': 'Jar with {{count, number}} note',
    'jar.label_other': 'Jar with {{count, number}} notes',
    'jar.today_one': '{{count, number}} note today',
    'jar.today_other': '{{count, number}} notes today',
    'jar.total_one': '{{count, number}} note since {{month}}',
    'jar.total_other': '{{count, number}} notes since {{month}}',
    'jar.empty': 'Write your first note',
    'jar.lidHint': 'Tap the lid or shake to meet an old note',
    'jar.lid': 'Open the lid',
    'jar.newNote': 'Write a note',
  },
  ko: {
    'jar.label_other': '쪽지 {{count, number}}장이 든 유리병',
    'jar.today_other': '오늘 쪽지 {{count, number}}장',
    'jar.total_other': '{{month}}부터 쪽지 {{count, number}}장',
    'jar.empty': '첫 쪽지를 써 보세요',
    'jar.lidHint': '뚜껑을 누르거나 흔들면 지난 쪽지가 나와요',
    'jar.lid': '뚜껑 열기',
    'jar.newNote': '쪽지 쓰기',
  },
  ja: {
    'jar.label_other': 'ふせんが{{count, number}}枚入ったびん',
    'jar.today_other': '今日のふせん {{count, number}}枚',
    'jar.total_other': '{{month}}から{{count, number}}枚',
    'jar.empty': '最初のふせんを書いてみましょう',
    'jar.lidHint': 'ふたを押すか振ると、昔のふせんが出ます',
    'jar.lid': 'ふたを開ける',
    'jar.newNote': 'ふせんを書く',
  },
  'zh-Hant': {
    'jar.label_other': '裝有 {{count, number}} 張便利貼的玻璃罐',
    'jar.today_other': '今天 {{count, number}} 張便利貼',
    'jar.total_other': '自 {{month}}起共 {{count, number}} 張',
    'jar.empty': '寫下第一張便利貼吧',
    'jar.lidHint': '輕點蓋子或搖一搖，遇見以前的便利貼',
    'jar.lid': '打開蓋子',
    'jar.newNote': '寫便利貼',
  },
});
