appId: org.farmgarden.app
name: Arabic restarts the app mirrored, where the user stood, and English turns it back
---
- runFlow: steps/fresh-farm.yaml
- runFlow: steps/open-settings.yaml
- tapOn: العربية
- extendedWaitUntil:
    visible:
      text: الإعدادات
      leftOf: رجوع
    timeout: 30000
- launchApp
- assertVisible:
    text: المزيد
    leftOf: النباتات
- tapOn: المزيد
- scrollUntilVisible:
    element: الإعدادات
- tapOn: الإعدادات
- tapOn: English
- extendedWaitUntil:
    visible:
      text: Settings
      rightOf: Back
    timeout: 30000
