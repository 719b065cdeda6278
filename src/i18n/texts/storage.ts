import {inEveryLanguage} from './inEveryLanguage';

export const storage = inEveryLanguage({
  en: {
    'failure.read': "Couldn't read your diary",
    'failure.newerDiary': 'It was saved by a newer version. Update the app.',
    'failure.damagedSettings': 'Its settings are damaged.',
    'failure.damagedNotes': 'All of its notes are damaged.',
    'failure.storageFull': 'Storage is full. Free up some space.',
    'failure.unexplained':
      'Storage may be full. Free up some space and try again.',
    'unsaved.draft': "Couldn't save your draft",
    'unsaved.discard': "Couldn't erase your draft, so it may come back",
    'unsaved.settings': "Couldn't save your settings",
    'index.leftOut_one':
      "{{count, number}} note couldn't be read and was left out. Merging a backup can bring it back",
    'index.leftOut_other':
      "{{count, number}} notes couldn't be read and were left out. Merging a backup can bring them back",
    'keep.failed': "Couldn't keep your note, try again",
    'keep.unconfirmed':
      "Couldn't tell whether your note was kept. Tap Keep again to be sure",
    'delete.unconfirmed':
      "Couldn't tell whether your note was deleted. Check its day",
    'launch.withoutSettings':
      "Without its settings the app can't tell whether your diary is locked, so it stays shut. Try again, or restart your device. If that never helps, start afresh by clearing the app's storage or reinstalling. That deletes every note; you can then import a backup.",
    'editor.draftUnreadable':
      "Couldn't read your unfinished note. It may come back, unless you write a new one",
    'editor.draftDamaged':
      "Your unfinished note was damaged and couldn't be opened",
    'editor.lost.text': 'Your draft lost its words to damage',
    'editor.lost.drawing': 'Your draft lost its drawing to damage',
    'editor.lost.stickers': 'Your draft lost its stickers to damage',
  },
  ko: {
    'failure.read': '일기를 읽을 수 없어요',
    'failure.newerDiary':
      '더 새로운 버전에서 저장한 일기예요. 앱을 업데이트해 주세요.',
    'failure.damagedSettings': '설정이 손상되었어요.',
    'failure.damagedNotes': '모든 쪽지가 손상되었어요.',
    'failure.storageFull': '저장 공간이 가득 찼어요. 공간을 확보해 주세요.',
    'failure.unexplained':
      '저장 공간이 부족할 수 있어요. 공간을 확보한 뒤 다시 시도해 주세요.',
    'unsaved.draft': '작성 중인 쪽지를 저장하지 못했어요',
    'unsaved.discard': '작성 중인 쪽지를 지우지 못해 다시 나타날 수 있어요',
    'unsaved.settings': '설정을 저장하지 못했어요',
    'index.leftOut_other':
      '쪽지 {{count, number}}장을 읽지 못해 일기에서 빠졌어요. 백업을 합치면 되살릴 수 있어요',
    'keep.failed': '쪽지를 담지 못했어요. 다시 시도해 주세요',
    'keep.unconfirmed':
      '쪽지가 담겼는지 알 수 없어요. 한 번 더 담아서 확인해 주세요',
    'delete.unconfirmed':
      '쪽지가 삭제되었는지 알 수 없어요. 그날의 쪽지를 확인해 주세요',
    'launch.withoutSettings':
      '설정을 읽지 못하면 일기가 잠겨 있는지 알 수 없어 열지 않아요. 다시 시도하거나 기기를 재시작해 보세요. 그래도 안 되면 앱의 저장 공간을 지우거나 앱을 다시 설치해 새로 시작할 수 있어요. 그러면 모든 쪽지가 삭제되며, 그 뒤에 백업을 가져올 수 있어요.',
    'editor.draftUnreadable':
      '작성 중이던 쪽지를 읽지 못했어요. 새로 쓰지 않으면 다음에 돌아올 수 있어요',
    'editor.draftDamaged': '작성 중이던 쪽지가 손상되어 열 수 없어요',
    'editor.lost.text': '쓰던 쪽지의 글이 손상되어 사라졌어요',
    'editor.lost.drawing': '쓰던 쪽지의 그림이 손상되어 사라졌어요',
    'editor.lost.stickers': '쓰던 쪽지의 스티커가 손상되어 사라졌어요',
  },
  ja: {
    'failure.read': '日記を読み込めませんでした',
    'failure.newerDiary':
      '新しいバージョンで保存された日記です。アプリを更新してください。',
    'failure.damagedSettings': '設定が壊れています。',
    'failure.damagedNotes': 'すべてのふせんが壊れています。',
    'failure.storageFull':
      'ストレージがいっぱいです。空き容量を増やしてください。',
    'failure.unexplained':
      '空き容量が足りない可能性があります。容量を増やしてからお試しください。',
    'unsaved.draft': '下書きを保存できませんでした',
    'unsaved.discard':
      '下書きを消去できませんでした。また表示されることがあります',
    'unsaved.settings': '設定を保存できませんでした',
    'index.leftOut_other':
      '{{count, number}}枚のふせんを読み込めず、日記から外しました。バックアップを統合すると戻せます',
    'keep.failed': 'ふせんをしまえませんでした。もう一度お試しください',
    'keep.unconfirmed':
      'ふせんをしまえたか確認できませんでした。もう一度しまって確かめてください',
    'delete.unconfirmed':
      'ふせんを削除できたか確認できませんでした。その日を確かめてください',
    'launch.withoutSettings':
      '設定を読めないとロック中かどうか分からないため、日記は開きません。再試行するか、端末を再起動してください。それでも直らない場合は、アプリのストレージを消去するか再インストールして最初からやり直せます。その場合ふせんはすべて削除されます。あとでバックアップを読み込めます。',
    'editor.draftUnreadable':
      '書きかけのふせんを読み込めませんでした。新しく書かなければ、次回戻ることがあります',
    'editor.draftDamaged': '書きかけのふせんが壊れていて開けませんでした',
    'editor.lost.text': '下書きの文字が壊れて失われました',
    'editor.lost.drawing': '下書きの絵が壊れて失われました',
    'editor.lost.stickers': '下書きのシールが壊れて失われました',
  },
  'zh-Hant': {
    'failure.read': '無法讀取日記',
    'failure.newerDiary': '這份日記由較新的版本儲存，請更新 App。',
    'failure.damagedSettings': '設定已損毀。',
    'failure.damagedNotes': '所有便利貼都已損毀。',
    'failure.storageFull': '儲存空間已滿，請釋出一些空間。',
    'failure.unexplained': '儲存空間可能不足，請釋出一些空間後再試。',
    'unsaved.draft': '無法儲存草稿',
    'unsaved.discard': '無法清除草稿，它可能會再次出現',
    'unsaved.settings': '無法儲存設定',
    'index.leftOut_other':
      '有 {{count, number}} 張便利貼無法讀取而未列入日記，合併備份即可找回',
    'keep.failed': '無法收好便利貼，請再試一次',
    'keep.unconfirmed': '無法確認便利貼是否已收好，請再收一次以確認',
    'delete.unconfirmed': '無法確認便利貼是否已刪除，請查看那一天',
    'launch.withoutSettings':
      '讀不到設定就無法得知日記是否上鎖，因此不會開啟。請重試或重新啟動裝置。若仍無效，可清除 App 的儲存空間或重新安裝以從頭開始。這會刪除所有便利貼，之後可匯入備份。',
    'editor.draftUnreadable':
      '無法讀取未完成的便利貼。只要不寫新的，下次仍可能恢復',
    'editor.draftDamaged': '未完成的便利貼已損毀，無法開啟',
    'editor.lost.text': '草稿的文字已損毀而遺失',
    'editor.lost.drawing': '草稿的手繪已損毀而遺失',
    'editor.lost.stickers': '草稿的貼紙已損毀而遺失',
  },
});
