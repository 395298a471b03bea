appId: org.farmgarden.app
name: Eggs of two days add up in the chart
---
- runFlow: steps/fresh-farm.yaml
- tapOn: Eggs
- assertVisible: Quantity
- inputText: '5'
- tapOn: Save
- assertVisible: No tasks today
- tapOn: Eggs
- assertVisible: Quantity
- inputText: '7'
- scrollUntilVisible:
    element: Yesterday
- tapOn: Yesterday
- tapOn: Save
- tapOn: Production
- tapOn: Charts
- assertVisible:
    id: chart-total
    text: 12.*
