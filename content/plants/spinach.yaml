botanical: Spinacia oleracea
family: Amaranthaceae
group: vegetable
life: annual
part: leaf
sun: partial
frost: hardy
waterEveryDays: 3
harvest:
  days: 45
  from: sowing
soilPh: [6.3, 7.5]
spacingCm: 10
depthCm: 2
weeks:
  sow: [-6, 0]
autumnWeeks: [-8, -4]
repeatEveryDays: 14
problems: [downy-mildew, leaf-miners, slugs, bolting]
text:
  en:
    name: Spinach
    synonyms: []
    care: Pick outer leaves often and thin early, since crowding and thirst both hurry it into flower. Autumn rows overwinter for the first spring greens.
    sowing: A crop for short, cool days; skip the summer and grow chard then.
    soil: Firm and moist, never acid, and modest in nitrogen.
    toxic: Large amounts load rabbits, sheep and goats with oxalate and nitrate.
  es:
    name: Espinaca
    synonyms: []
    care: Recoge a menudo las hojas de fuera y aclara pronto, pues el apiñamiento y la sed la espigan. La de otoño inverna y da la primera verdura de primavera.
    sowing: Es de días cortos y frescos; en verano siembra acelga en su lugar.
    soil: Firme y fresco, nunca ácido y con nitrógeno moderado.
    toxic: En gran cantidad carga de oxalatos y nitratos a conejos, ovejas y cabras.
  fr:
    name: Épinard
    synonyms: []
    care: Cueillez souvent les feuilles du tour et éclaircissez tôt, car un semis trop serré et la soif le font monter. Les rangs d'automne hivernent et donnent la première verdure.
    sowing: Il aime les jours courts et frais ; en été, préférez la blette.
    soil: Rassis et frais, jamais acide, sobre en azote.
    toxic: En grande quantité, il charge lapins, moutons et chèvres en oxalates et nitrates.
  de:
    name: Spinat
    synonyms: []
    care: Oft die äußeren Blätter pflücken und früh vereinzeln, denn Enge und Durst treiben ihn in die Blüte. Herbstreihen überwintern und liefern das erste Frühjahrsgrün.
    sowing: Eine Kultur für kurze, kühle Tage; im Sommer lieber Mangold anbauen.
    soil: Fest und feucht, nie sauer und mit mäßig Stickstoff.
    toxic: Große Mengen belasten Kaninchen, Schafe und Ziegen mit Oxalat und Nitrat.
  pt:
    name: Espinafre
    synonyms: []
    care: Colha sempre as folhas de fora e desbaste cedo, pois aperto e sede o fazem pendoar. As linhas de outono passam o inverno e dão a primeira verdura.
    sowing: É de dias curtos e frescos; no verão, prefira a acelga.
    soil: Firme e úmido, nunca ácido e com nitrogênio moderado.
    toxic: Em grande quantidade, sobrecarrega coelhos, ovelhas e cabras com oxalato e nitrato.
  it:
    name: Spinacio
    synonyms: [Spinaci]
    care: Raccogli spesso le foglie esterne e dirada presto, perché fittezza e sete lo mandano a fiore. Le file d'autunno svernano e danno la prima verdura.
    sowing: Vuole giorni corti e freschi; d'estate coltiva piuttosto la bietola.
    soil: Assestato e fresco, mai acido e con poco azoto.
    toxic: In grandi quantità carica conigli, pecore e capre di ossalati e nitrati.
  tr:
    name: Ispanak
    synonyms: []
    care: Dış yaprakları sık toplayın ve erken seyreltin; sıkışıklık ve susuzluk sapa kaldırır. Güz ekimi kışlar ve baharın ilk yeşilliğini verir.
    sowing: Kısa ve serin günlerin bitkisidir; yazın yerine pazı ekin.
    soil: Oturmuş ve nemli, asla asitli olmayan, azotu ölçülü toprak.
    toxic: Fazlası tavşan, koyun ve keçilere oksalat ve nitrat yükler.
  ar:
    name: سبانخ
    synonyms: [سبناخ]
    care: تُقطف الأوراق الخارجية باستمرار ويُخف مبكرًا، فالتزاحم والعطش يعجلان إزهاره. وتشتّي زراعة الخريف لتعطي أول خضرة الربيع.
    sowing: محصول للنهار القصير البارد، ويُزرع السلق بدله صيفًا.
    soil: تربة متماسكة رطبة غير حامضية ومعتدلة النيتروجين.
    toxic: كمياته الكبيرة تثقل الأرانب والأغنام والماعز بالأوكسالات والنترات.
