botanical: Nasturtium officinale
family: Brassicaceae
group: vegetable
life: perennial
part: leaf
sun: partial
frost: halfHardy
waterEveryDays: 1
harvest:
  days: 55
  from: sowing
soilPh: [6.5, 7.5]
spacingCm: 15
depthCm: 0.3
weeks:
  startIndoors: [-6, -3]
  plantOut: [-1, 8]
problems: [flea-beetles, aphids, slugs]
text:
  en:
    name: Watercress
    synonyms: []
    care: Stand the pot in a tray and change the water every few days. Never eat it raw from streams below grazing land, where it carries liver fluke.
    sowing: Quicker than seed, a bought sprig roots in a glass within a week.
    soil: Permanently wet and chalky, but not stagnant.
  es:
    name: Berro
    synonyms: [Berro de agua]
    care: Pon la maceta en un plato y cambia el agua cada pocos días. Nunca lo comas crudo de arroyos con ganado aguas arriba, pues transmite la duela del hígado.
    sowing: Más rápido que la semilla, una ramita comprada enraíza en un vaso en una semana.
    soil: Siempre empapado y calizo, pero sin agua estancada.
  fr:
    name: Cresson de fontaine
    synonyms: []
    care: Posez le pot dans un bac et changez l'eau tous les deux ou trois jours. Ne le mangez jamais cru en aval d'une pâture, où il transmet la douve.
    sowing: Plus rapide que le semis, un brin acheté s'enracine en une semaine dans un verre.
    soil: Toujours trempé et calcaire, mais sans eau croupie.
  de:
    name: Brunnenkresse
    synonyms: []
    care: Den Topf in eine Wanne stellen und das Wasser alle paar Tage wechseln. Nie roh aus Bächen unterhalb von Weiden essen, dort überträgt sie Leberegel.
    sowing: Schneller als Samen bewurzelt ein gekaufter Trieb binnen einer Woche im Glas.
    soil: Dauernass und kalkhaltig, aber nicht abgestanden.
  pt:
    name: Agrião
    synonyms: [Agrião-d'água]
    care: Deixe o vaso numa bandeja e troque a água a cada poucos dias. Nunca o coma cru de córregos abaixo de pastos, onde transmite a fascíola.
    sowing: Mais rápido que a semente, um ramo comprado enraíza num copo em uma semana.
    soil: Sempre encharcado e calcário, mas sem água parada.
  it:
    name: Crescione d'acqua
    synonyms: []
    care: Tieni il vaso in una vaschetta e cambia l'acqua ogni pochi giorni. Non mangiarlo mai crudo da ruscelli a valle dei pascoli, dove trasmette la fasciola.
    sowing: Più svelto del seme, un rametto comprato radica in un bicchiere in una settimana.
    soil: Sempre zuppo e calcareo, ma non stagnante.
  tr:
    name: Su teresi
    synonyms: [Gerdeme]
    care: Saksıyı su dolu tepsiye oturtun ve suyu birkaç günde bir değiştirin. Meraların altındaki derelerden toplananı çiğ yemeyin; karaciğer kelebeği taşır.
    sowing: Tohumdan hızlısı, pazardan alınan dalı bardakta bir haftada köklendirmektir.
    soil: Sürekli ıslak ve kireçli, ama suyu durgun olmayan toprak.
  ar:
    name: قرة العين
    synonyms: [جرجير الماء]
    care: يوضع الأصيص في صينية ويُبدل ماؤها كل بضعة أيام. لا يؤكل نيئًا من الجداول الواقعة أسفل المراعي لأنه ينقل الدودة الكبدية.
    sowing: أسرع من البذر أن يُجذّر غصن في كوب ماء خلال أسبوع.
    soil: تربة كلسية مبتلة دائمًا دون أن يأسن ماؤها.
