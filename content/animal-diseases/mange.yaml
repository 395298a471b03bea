text:
  en:
    name: Mange
    signs: Constant scratching leaves bald, thickened, crusty skin, often starting on the ears, face or legs.
    vet: Book a skin scrape within the week, sooner for raw or thin animals; some of these mites give people an itchy rash.
  es:
    name: Sarna
    signs: El rascado constante deja la piel pelada, gruesa y con costras, a menudo desde orejas, cara o patas.
    vet: Pide un raspado esa semana, antes si hay llagas o delgadez; algunos de estos ácaros causan picor a las personas.
  fr:
    name: Gale
    signs: Un grattage incessant laisse la peau nue, épaisse et croûteuse, souvent d’abord aux oreilles, à la face ou aux pattes.
    vet: Demandez un raclage dans la semaine, plus tôt si l’animal est à vif ou maigre ; certains de ces acariens donnent aussi des démangeaisons à l’homme.
  de:
    name: Räude
    signs: Ständiges Scheuern hinterlässt kahle, verdickte, borkige Haut, oft zuerst an Ohren, Kopf oder Beinen.
    vet: Binnen einer Woche ein Hautgeschabsel nehmen lassen, bei wunden oder mageren Tieren früher; manche dieser Milben lösen beim Menschen Juckreiz aus.
  pt:
    name: Sarna
    signs: A coceira constante deixa a pele pelada, grossa e com crostas, muitas vezes a partir de orelhas, cara ou pernas.
    vet: Peça um raspado de pele na semana, antes se houver feridas ou magreza; alguns desses ácaros dão coceira em pessoas.
  it:
    name: Rogna
    signs: Il continuo grattarsi lascia pelle nuda, ispessita e crostosa, spesso a partire da orecchie, muso o zampe.
    vet: Chiedi un raschiato entro la settimana, prima se ci sono piaghe o magrezza; alcuni di questi acari danno prurito anche all’uomo.
  tr:
    name: Uyuz
    signs: Sürekli kaşınma, çoğu kez kulak, yüz veya bacaktan başlayarak deriyi kel, kalın ve kabuklu bırakır.
    vet: O hafta deri kazıntısı aldırın, yara veya zayıflık varsa beklemeyin; bazı uyuz etkenleri insanda da kaşıntı yapar.
  ar:
    name: الجرب
    signs: حكّ متواصل يترك الجلد أجرد سميكًا متقشرًا، ويبدأ غالبًا بالأذنين أو الوجه أو القوائم.
    vet: اطلب كشطة جلدية خلال أسبوع وأبكر عند التقرح أو الهزال، وبعض أنواعه يسبب للإنسان طفحًا وحكة.
