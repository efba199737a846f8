import type { Translation } from "../translation";

export const en = {
  title: "Unlock the whole book",
  subtitle: "Pay once. No subscription.",
  allLessons: "All {{count}} lessons",
  allLessonsDetail: "{{count}} more lessons to read along",
  allLessonsDetail_one: "{{count}} more lesson to read along",
  practice: "Practice for every unit",
  practiceDetail: "Cloze, tests and dictation",
  noAds: "No ads",
  noAdsDetail: "Nothing to distract you",
  buy: "Buy",
  buyAtPrice: "Buy for {{price}}",
  restore: "Restore purchase",
  loadingPrice: "Getting the price…",
  priceMissing: "The store will show the price before you pay.",
  pending: "Waiting for the store…",
  cancelled: "Cancelled. You haven't been charged.",
  errors: {
    connection: {
      title: "No connection",
      message: "Connect to the internet, then retry.",
    },
    failed: {
      title: "The store couldn't finish that",
      message: "Retry in a moment. If you have already paid, restore the purchase.",
    },
    unavailable: {
      title: "The store isn't available",
      message: "You can carry on with the free lessons.",
    },
    nothingToRestore: {
      title: "No purchase to restore",
      message: "Sign in to the store account that paid.",
    },
    notSaved: {
      title: "Paid, but not saved on this device",
      message: "Free up some space, then retry. You won't pay again.",
    },
  },
  successTitle: "The whole book is yours",
  successMessage: "All {{count}} lessons are open, and the ads are gone.",
  startLearning: "Start learning",
  restored: "Your purchase has been restored.",
};

export const zh: Translation<typeof en> = {
  title: "解锁全书",
  subtitle: "一次购买，不是订阅",
  allLessons: "全部 {{count}} 篇课文",
  allLessonsDetail: "再解锁 {{count}} 篇，句句都能点读",
  practice: "每个单元都能练",
  practiceDetail: "完形填空、单词测试、拼写和听写",
  noAds: "没有广告",
  noAdsDetail: "专心学习，不受打扰",
  buy: "购买",
  buyAtPrice: "{{price}} 购买",
  restore: "恢复购买",
  loadingPrice: "正在获取价格…",
  priceMissing: "付款前，应用商店会显示价格。",
  pending: "正在等待应用商店…",
  cancelled: "已取消，没有扣款。",
  errors: {
    connection: {
      title: "没有网络连接",
      message: "请连接网络，然后重试。",
    },
    failed: {
      title: "应用商店没能完成操作",
      message: "请稍后重试。如果已经付款，请点“恢复购买”。",
    },
    unavailable: {
      title: "应用商店暂不可用",
      message: "暂时不能购买，免费课文照常学。",
    },
    nothingToRestore: {
      title: "没有找到购买记录",
      message: "请确认这台设备登录的是付款时用的商店账号。",
    },
    notSaved: {
      title: "已付款，但没能保存到这台设备",
      message: "请清理一些存储空间，然后重试，不会再次扣款。",
    },
  },
  successTitle: "全书已解锁",
  successMessage: "{{count}} 篇课文都能学，也没有广告。",
  startLearning: "开始学习",
  restored: "已恢复购买。",
};
