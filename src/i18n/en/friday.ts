export default {
  noticeTitle: 'Friday drop',
  notice_one: '{{count}} new album is in',
  notice_other: '{{count}} new albums are in',
};
