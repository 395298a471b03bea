botanical: Cichorium endivia
family: Asteraceae
group: vegetable
life: annual
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 3
harvest:
  days: 85
  from: sowing
soilPh: [6.3, 7.5]
spacingCm: 30
depthCm: 1
autumnWeeks: [-14, -10]
problems: [slugs, aphids, grey-mould, bolting]
text:
  en:
    name: Endive
    synonyms: [Escarole, Frisée]
    care: Tie the leaves up or cover the heart with a plate for the last ten days to take the bitterness out. Do it only when dry, or it rots.
    sowing: Best sown in summer for autumn; a chill on seedlings makes them run to seed.
    soil: Open and not too rich in nitrogen, which softens the heart.
  es:
    name: Escarola
    synonyms: [Escarola rizada]
    care: Ata las hojas o tapa el centro con un plato los últimos diez días para quitarle amargor. Hazlo solo en seco, o se pudre.
    sowing: Mejor sembrada en verano para otoño; el frío en el semillero la espiga.
    soil: Aireado y sin exceso de nitrógeno, que ablanda el cogollo.
  fr:
    name: Chicorée frisée
    synonyms: [Scarole]
    care: Liez les feuilles ou couvrez le cœur d'une cloche les dix derniers jours pour l'adoucir. Faites-le par temps sec, sinon elle pourrit.
    sowing: Semez de préférence en été pour l'automne ; un coup de froid sur les plants la fait monter.
    soil: Aéré et sans excès d'azote, qui ramollit le cœur.
  de:
    name: Endivie
    synonyms: [Frisée, Eskariol]
    care: Die letzten zehn Tage zusammenbinden oder mit einem Teller bleichen, das nimmt die Bitterkeit. Nur trocken abdecken, sonst fault sie.
    sowing: Am besten im Sommer für den Herbst säen; Kälte in der Jugend lässt sie schießen.
    soil: Luftig und ohne zu viel Stickstoff, der das Herz weich macht.
  pt:
    name: Escarola
    synonyms: [Chicória, Chicória-frisada]
    care: Amarre as folhas ou cubra o miolo com um prato nos últimos dez dias para tirar o amargor. Faça isso só com a planta seca, ou ela apodrece.
    sowing: Melhor semeada no verão para o outono; frio nas mudas a faz pendoar.
    soil: Arejado e sem excesso de nitrogênio, que amolece o miolo.
  it:
    name: Indivia
    synonyms: [Scarola, Riccia]
    care: Lega le foglie o copri il cuore con un piatto negli ultimi dieci giorni per togliere l'amaro. Fallo solo da asciutta, o marcisce.
    sowing: Meglio seminarla d'estate per l'autunno; il freddo sulle piantine la manda a seme.
    soil: Arieggiato e senza troppo azoto, che rammollisce il cuore.
  tr:
    name: Endivyen
    synonyms: [Kıvırcık hindiba, Frize]
    care: Acılığı gitsin diye son on gün yaprakları bağlayın ya da göbeği tabakla örtün. Bunu yalnızca kuruyken yapın, yoksa çürür.
    sowing: En iyisi güz için yazın ekmektir; fideyken üşürse tohuma kaçar.
    soil: Havadar ve göbeği yumuşatan fazla azottan uzak toprak.
  ar:
    name: هندباء
    synonyms: [هندباء مجعدة]
    care: تُربط الأوراق أو يُغطى القلب بطبق في الأيام العشرة الأخيرة لتخف المرارة. ولا يكون ذلك إلا وهي جافة وإلا تعفنت.
    sowing: الأفضل بذرها صيفًا للخريف، فالبرد على البادرات يدفعها إلى الإزهار.
    soil: تربة مهواة دون إفراط في النيتروجين الذي يرخي القلب.
