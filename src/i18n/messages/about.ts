import type { Translation } from "../translation";

export const en = {
  title: "About",
  version: "Version {{version}}",
  voice: "The voice",
  lessonVoices: {
    synthetic:
      "The lessons are read by a synthetic voice with an American accent, not by a person.",
    recorded: "The lessons are human recordings.",
    mixed:
      "Lessons with a human recording: {{recordedCount}}. Lessons read by a synthetic voice: {{syntheticCount}}.",
  },
  dictionaryVoices: {
    synthetic: "Words and examples are read by a synthetic voice.",
    recorded: "Words and examples are human recordings.",
    mixed:
      "Words and examples with a human recording: {{recordedCount}}. Read by a synthetic voice: {{syntheticCount}}.",
  },
  privacy: "What stays on this device",
  storedData:
    "There is no account. New words, favourites, progress and settings are kept on this device, and Oriole never uploads them.",
  networkUse:
    "Oriole goes online to download lesson audio and to reach the app store. It never uses the microphone.",
  licences: "Third-party licences",
  licencesIntroduction:
    "Oriole is built with these works. The phonetics were drafted from Britfone and CMUdict.",
  licenceCategories: {
    phonetics: "Phonetics",
    voice: "Voice",
    font: "Font",
    icons: "Icons",
    software: "Software",
  },
};

export const zh: Translation<typeof en> = {
  title: "关于",
  version: "版本 {{version}}",
  voice: "朗读的声音",
  lessonVoices: {
    synthetic: "课文由合成的美式语音朗读，并非真人录音。",
    recorded: "课文都是真人录音。",
    mixed: "{{recordedCount}} 篇课文是真人录音，{{syntheticCount}} 篇由合成语音朗读。",
  },
  dictionaryVoices: {
    synthetic: "单词和例句由合成语音朗读。",
    recorded: "单词和例句都是真人录音。",
    mixed: "单词和例句中，{{recordedCount}} 条是真人录音，{{syntheticCount}} 条由合成语音朗读。",
  },
  privacy: "记录只保存在本机",
  storedData: "不需要账号。生词、收藏、学习进度和设置都保存在这台设备上，黄鹂点读不会上传。",
  networkUse: "联网只是为了下载课文音频和连接应用商店。不会使用麦克风。",
  licences: "第三方许可",
  licencesIntroduction: "黄鹂点读使用了下列作品。音标的初稿来自 Britfone 和 CMUdict。",
  licenceCategories: {
    phonetics: "音标",
    voice: "语音",
    font: "字体",
    icons: "图标",
    software: "软件",
  },
};
