import {inEveryLanguage} from './inEveryLanguage';

export const general = inEveryLanguage({
  en: {
    appName: 'Sticky Note Diary',
    cancel: 'Cancel',
    close: 'Close',
    back: 'Back',
    ok: 'OK',
    retry: 'Retry',
    delete: 'Delete',
    loading: 'Loading',
    notes_one: '{{count, number}} note',
    notes_other: '{{count, number}} notes',
    'tab.jar': 'Jar',
    'tab.calendar': 'Calendar',
    'tab.settings': 'Settings',
    'launch.failed': "Couldn't open your diary",
    'launch.screenFailed': "Couldn't show your diary",
    'launch.fontsFailed': "Couldn't load the handwriting",
    'launch.downloadFailed':
      "Part of the app didn't load. Check that its server is running.",
    'launch.openElsewhere':
      'Your diary is open in another tab. Close that tab to carry on here.',
    'general.title': 'General',
    'language.title': 'Language',
    'language.system': 'Follow system',
    'about.title': 'About',
    'about.version': 'Version {{version}}',
    'about.privacy':
      'Your notes stay on this device. The app has no account, collects nothing and never goes online.',
    'about.leaving':
      "Notes leave only in your phone's own backup, or in a file that you export, which is not encrypted.",
    'about.deleting':
      'Delete a note on its day, or uninstall the app to delete them all. Backups stay until you delete them.',
    'about.licences': 'Licences',
  },
  ko: {
    appName: '쪽지 일기',
    cancel: '취소',
    close: '닫기',
    back: '뒤로',
    ok: '확인',
    retry: '다시 시도',
    delete: '삭제',
    loading: '불러오는 중',
    notes_other: '쪽지 {{count, number}}장',
    'tab.jar': '유리병',
    'tab.calendar': '달력',
    'tab.settings': '설정',
    'launch.failed': '일기를 열 수 없어요',
    'launch.screenFailed': '일기를 표시할 수 없어요',
    'launch.fontsFailed': '손글씨 글꼴을 불러오지 못했어요',
    'launch.downloadFailed':
      '앱의 일부를 불러오지 못했어요. 서버가 실행 중인지 확인해 주세요.',
    'launch.openElsewhere':
      '일기가 다른 탭에 열려 있어요. 그 탭을 닫으면 여기서 계속할 수 있어요.',
    'general.title': '일반',
    'language.title': '언어',
    'language.system': '시스템 설정 따르기',
    'about.title': '앱 정보',
    'about.version': '버전 {{version}}',
    'about.privacy':
      '쪽지는 이 기기에만 보관돼요. 계정도, 정보 수집도, 인터넷 연결도 없어요.',
    'about.leaving':
      '쪽지는 휴대폰 자체 백업이나 직접 내보낸 파일로만 기기 밖에 나가요. 내보낸 파일은 암호화되지 않아요.',
    'about.deleting':
      '쪽지는 해당 날짜에서 삭제하고, 모두 지우려면 앱을 삭제하세요. 백업은 직접 지울 때까지 남아요.',
    'about.licences': '라이선스',
  },
  ja: {
    appName: 'ふせん日記',
    cancel: 'キャンセル',
    close: '閉じる',
    back: '戻る',
    ok: 'OK',
    retry: '再試行',
    delete: '削除',
    loading: '読み込み中',
    notes_other: 'ふせん{{count, number}}枚',
    'tab.jar': 'びん',
    'tab.calendar': 'カレンダー',
    'tab.settings': '設定',
    'launch.failed': '日記を開けませんでした',
    'launch.screenFailed': '日記を表示できませんでした',
    'launch.fontsFailed': '手書きフォントを読み込めませんでした',
    'launch.downloadFailed':
      'アプリの一部を読み込めませんでした。サーバーが動いているか確認してください。',
    'launch.openElsewhere':
      '日記が別のタブで開かれています。そのタブを閉じると、ここで続けられます。',
    'general.title': '一般',
    'language.title': '言語',
    'language.system': '端末の設定に合わせる',
    'about.title': 'このアプリについて',
    'about.version': 'バージョン {{version}}',
    'about.privacy':
      'ふせんはこの端末にだけ保存されます。アカウントもデータ収集も通信もありません。',
    'about.leaving':
      'ふせんが端末の外に出るのは、端末自体のバックアップと、ご自身で書き出したファイル（暗号化なし）だけです。',
    'about.deleting':
      'ふせんはその日の画面で削除でき、アプリを削除するとすべて消えます。バックアップはご自身で消すまで残ります。',
    'about.licences': 'ライセンス',
  },
  'zh-Hant': {
    appName: '便利貼日記',
    cancel: '取消',
    close: '關閉',
    back: '返回',
    ok: '確定',
    retry: '重試',
    delete: '刪除',
    loading: '載入中',
    notes_other: '{{count, number}} 張便利貼',
    'tab.jar': '玻璃罐',
    'tab.calendar': '日曆',
    'tab.settings': '設定',
    'launch.failed': '無法開啟日記',
    'launch.screenFailed': '無法顯示日記',
    'launch.fontsFailed': '無法載入手寫字型',
    'launch.downloadFailed': 'App 有部分未能載入，請確認伺服器正在執行。',
    'launch.openElsewhere':
      '日記已在另一個分頁開啟。關閉該分頁後即可在這裡繼續。',
    'general.title': '一般',
    'language.title': '語言',
    'language.system': '跟隨系統',
    'about.title': '關於',
    'about.version': '版本 {{version}}',
    'about.privacy':
      '便利貼只會留在這部裝置上。不需帳號、不收集資料，也不連線。',
    'about.leaving':
      '便利貼只會透過手機本身的備份，或你匯出的檔案（未加密）離開這部裝置。',
    'about.deleting':
      '可在當天的頁面刪除便利貼，解除安裝 App 則會全部刪除。備份會保留到你自行刪除為止。',
    'about.licences': '授權條款',
  },
});
