kind: pest
text:
  en:
    name: Sawflies
    signs: Caterpillar-like or slimy black larvae strip or skeletonise leaves, while other kinds hollow out fruitlets just after blossom.
    remedy: Search the middle of bushes from spring and pick off larvae and holed fruitlets, then hoe beneath in winter to expose cocoons. Caterpillar sprays based on Bacillus thuringiensis do not affect them.
  es:
    name: Falsas orugas y hoplocampas
    signs: Larvas parecidas a orugas o a babosas negras devoran las hojas, y otras vacían los frutitos tras la floración.
    remedy: Revisa el centro de las matas desde primavera, quita larvas y frutitos picados y cava debajo en invierno para exponer los capullos. Bacillus thuringiensis no les hace efecto.
  fr:
    name: Tenthrèdes et hoplocampes
    signs: De fausses chenilles ou des larves noires gluantes dévorent les feuilles, et d'autres vident les jeunes fruits après la floraison.
    remedy: Inspectez le cœur des buissons dès le printemps, ôtez larves et fruits percés, puis binez dessous en hiver pour exposer les cocons. Bacillus thuringiensis est sans effet sur elles.
  de:
    name: Blatt- und Sägewespen
    signs: Raupenähnliche oder schleimig schwarze Larven fressen Blätter kahl, andere Arten höhlen nach der Blüte die Jungfrüchte aus.
    remedy: Ab dem Frühjahr das Strauchinnere absuchen, Larven und angebohrte Früchte entfernen und im Winter darunter hacken, um Kokons freizulegen. Bacillus thuringiensis wirkt gegen sie nicht.
  pt:
    name: Falsas-lagartas
    signs: Larvas parecidas com lagartas ou lesmas pretas devoram as folhas, e outras esvaziam os frutinhos após a florada.
    remedy: Examine o centro dos arbustos desde a primavera, retire larvas e frutinhos furados e cave por baixo no inverno para expor os casulos. Bacillus thuringiensis não age sobre elas.
  it:
    name: Tentredini
    signs: Larve simili a bruchi o a limacce nere divorano le foglie, mentre altre svuotano i frutticini dopo la fioritura.
    remedy: Ispezionare il centro dei cespugli dalla primavera, togliere larve e frutticini forati e zappare sotto in inverno per esporre i bozzoli. Il Bacillus thuringiensis non ha effetto su di esse.
  tr:
    name: Testereli arılar
    signs: Tırtıla benzeyen ya da sümüksü siyah larvalar yaprakları yer; bazı türler çiçekten hemen sonra küçük meyvelerin içini oyar.
    remedy: İlkbahardan itibaren çalıların ortasına bakın, larvaları ve delik meyveleri toplayın; kışın kozaları açığa çıkarmak için dibini çapalayın. Bacillus thuringiensis bunlara etki etmez.
  ar:
    name: الدبابير المنشارية
    signs: يرقات تشبه الديدان أو سوداء لزجة تجرد الأوراق، وأنواع أخرى تجوّف الثمار الصغيرة بعد الإزهار.
    remedy: افحص وسط الشجيرات منذ الربيع، وأزل اليرقات والثمار المثقوبة، واعزق تحتها شتاءً لكشف الشرانق. لا تؤثر فيها بكتيريا باسيلس ثورينجينسيس.
