const { i18n } = require('@lingui/core');
const { compileMessage } = require('@lingui/message-utils/compileMessage');

i18n.setMessagesCompiler(compileMessage);
i18n.loadAndActivate({ locale: 'en', messages: {} });
