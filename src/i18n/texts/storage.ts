import {inEveryLanguage} from './inEveryLanguage';

export const storage = inEveryLanguage({
  en: {
    'failure.read': "Couldn't read your diary",
    'failure.newerDiary': 'It was saved by a newer version. Update the app.',
    'failure.damagedSettings': 'Its settings are damaged.',
    'failure.storageFull': 'Storage is full. Free up some space.',
    'failure.unexplained':
      'Storage may be full. Free up some space and try again.',
    'unsaved.draft': "Couldn't save your draft",
    'unsaved.discard': "Couldn't erase your draft, so it may come back",
    'unsaved.settings': "Couldn't save your settings",
    'editor.keepFailed': "Couldn't keep your note, try again",
    'editor.draftDamaged':
      "Your unfinished note was damaged and couldn't be opened",
  },
  ko: {
    'failure.read': '일기를 읽을 수 없어요',
    'failure.newerDiary':
      '더 새로운 버전에서 저장한 일기예요. 앱을 업데이트해 주세요.',
    'failure.damagedSettings': '설정이 손상되었어요.',
    'failure.storageFull': '저장 공간이 가득 찼어요. 공간을 확보해 주세요.',
    'failure.unexplained':
      '저장 공간이 부족할 수 있어요. 공간을 확보한 뒤 다시 시도해 주세요.',
    'unsaved.draft': '작성 중인 쪽지를 저장하지 못했어요',
    'unsaved.discard': '작성 중인 쪽지를 지우지 못해 다시 나타날 수 있어요',
    'unsaved.settings': '설정을 저장하지 못했어요',
    'editor.keepFailed': '쪽지를 담지 못했어요. 다시 시도해 주세요',
    'editor.draftDamaged': '작성 중이던 쪽지가 손상되어 열 수 없어요',
  },
  ja: {
    'failure.read': '日記を読み込めませんでした',
    'failure.newerDiary':
      '新しいバージョンで保存された日記です。アプリを更新してください。',
    'failure.damagedSettings': '設定が壊れています。',
    'failure.storageFull':
      'ストレージがいっぱいです。空き容量を増やしてください。',
    'failure.unexplained':
      '空き容量が足りない可能性があります。容量を増やしてからお試しください。',
    'unsaved.draft': '下書きを保存できませんでした',
    'unsaved.discard':
      '下書きを消去できませんでした。また表示されることがあります',
    'unsaved.settings': '設定を保存できませんでした',
    'editor.keepFailed': 'ふせんをしまえませんでした。もう一度お試しください',
    'editor.draftDamaged': '書きかけのふせんが壊れていて開けませんでした',
  },
  'zh-Hant': {
    'failure.read': '無法讀取日記',
    'failure.newerDiary': '這份日記由較新的版本儲存，請更新 App。',
    'failure.damagedSettings': '設定已損毀。',
    'failure.storageFull': '儲存空間已滿，請釋出一些空間。',
    'failure.unexplained': '儲存空間可能不足，請釋出一些空間後再試。',
    'unsaved.draft': '無法儲存草稿',
    'unsaved.discard': '無法清除草稿，它可能會再次出現',
    'unsaved.settings': '無法儲存設定',
    'editor.keepFailed': '無法收好便利貼，請再試一次',
    'editor.draftDamaged': '未完成的便利貼已損毀，無法開啟',
  },
});
