kind: disorder
text:
  en:
    name: Blossom end rot
    signs: A sunken, leathery, dark patch forms at the tip of tomatoes, peppers or squashes, and does not spread between plants.
    remedy: Water evenly and mulch, since the fruit runs short of calcium when roots dry out, seldom because the soil lacks it. Remove marked fruit and cut back on nitrogen.
  es:
    name: Podredumbre apical
    signs: En la punta de tomates, pimientos o calabacines se forma una mancha oscura, hundida y correosa, que no se contagia.
    remedy: Riega con regularidad y acolcha, pues el calcio falta en el fruto al secarse la raíz, rara vez por el suelo. Quita los frutos dañados y reduce el nitrógeno.
  fr:
    name: Cul noir
    signs: Une tache sombre, creuse et coriace se forme à la pointe des tomates, poivrons ou courgettes, sans être contagieuse.
    remedy: Arrosez régulièrement et paillez, car le fruit manque de calcium quand les racines ont soif, rarement par la faute du sol. Ôtez les fruits marqués et réduisez l'azote.
  de:
    name: Blütenendfäule
    signs: An der Spitze von Tomaten, Paprika oder Zucchini entsteht ein eingesunkener, ledriger, dunkler Fleck, der nicht ansteckt.
    remedy: Gleichmäßig gießen und mulchen, denn der Frucht fehlt Kalzium meist wegen trockener Wurzeln, selten wegen des Bodens. Betroffene Früchte entfernen und weniger Stickstoff geben.
  pt:
    name: Podridão apical
    signs: Na ponta de tomates, pimentões ou abobrinhas forma-se um fundo preto, afundado e coriáceo, que não é contagioso.
    remedy: Regue por igual e cubra o solo, pois o cálcio falta no fruto quando a raiz seca, raramente por culpa da terra. Retire os frutos marcados e reduza o nitrogênio.
  it:
    name: Marciume apicale
    signs: Sulla punta di pomodori, peperoni o zucchine si forma una macchia scura, infossata e coriacea, non contagiosa.
    remedy: Irrigare con regolarità e pacciamare, perché il calcio manca al frutto quando le radici seccano, di rado per colpa del terreno. Togliere i frutti segnati e ridurre l'azoto.
  tr:
    name: Çiçek burnu çürüklüğü
    signs: Domates, biber ya da kabağın ucunda çökük, kayış gibi koyu bir leke oluşur; bulaşıcı değildir.
    remedy: Düzenli sulayın ve malçlayın; meyve çoğunlukla toprak fakir olduğundan değil, kök kuruduğundan kalsiyumsuz kalır. Lekeli meyveleri alın, azotu azaltın.
  ar:
    name: عفن الطرف الزهري
    signs: بقعة داكنة غائرة جلدية في طرف ثمار الطماطم أو الفلفل أو الكوسا، ولا تنتقل بين النباتات.
    remedy: اسق بانتظام وغط التربة، فالكالسيوم ينقص في الثمرة عند جفاف الجذور ونادرًا لفقر التربة. أزل الثمار المصابة وقلل الآزوت.
