botanical: Castanea sativa
family: Fagaceae
group: nut
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 14
soilPh: [5.0, 6.0]
spacingCm: 1000
weeks:
  plantOut: [-6, -1]
autumnWeeks: [0, 6]
problems: [chestnut-blight, root-rot, weevils, leaf-spot]
text:
  en:
    name: Sweet chestnut
    synonyms: [Chestnut, Spanish chestnut]
    care: Watch the bark for sunken orange cankers and disinfect tools between trees. Collect fallen nuts every day or two, discard those that float in water and store the rest cold, as they spoil like fresh fruit.
    sowing: Plant two compatible grafted trees while dormant, on rootstocks resistant to ink disease. Seed nuts must never dry out.
    soil: Acid, deep and sloping enough to drain; it fails on chalk or limestone.
  es:
    name: Castaño
    synonyms: [Castaña]
    care: Vigila los chancros anaranjados de la corteza y desinfecta las herramientas entre árboles. Recoge cada uno o dos días, desecha las castañas que floten y guarda el resto en frío, pues se estropean pronto.
    sowing: Planta en reposo dos injertos compatibles sobre patrón resistente a la tinta. Las castañas de siembra no deben secarse.
    soil: Ácido, profundo y con pendiente que drene; fracasa en terreno calizo.
  fr:
    name: Châtaignier
    synonyms: [Châtaigne, Marron]
    care: Surveillez les chancres orangés de l'écorce et désinfectez les outils entre deux arbres. Ramassez tous les jours ou presque, jetez les châtaignes qui flottent et gardez les autres au froid, car elles s'abîment vite.
    sowing: Plantez au repos deux variétés compatibles, sur porte-greffe résistant à l'encre. Les châtaignes à semer ne doivent jamais sécher.
    soil: Acide, profond et assez pentu pour s'égoutter ; il dépérit sur calcaire.
  de:
    name: Esskastanie
    synonyms: [Edelkastanie, Marone, Keschde]
    care: Auf eingesunkene, orange Rindenstellen achten und Werkzeug von Baum zu Baum desinfizieren. Fast täglich auflesen, im Wasser schwimmende Früchte verwerfen und die übrigen kalt lagern, da sie schnell verderben.
    sowing: Zwei passende Sorten auf gegen Tintenkrankheit resistenter Unterlage in der Ruhezeit setzen. Saatkastanien dürfen nie austrocknen.
    soil: Sauer, tiefgründig und am Hang gut entwässert; auf Kalk versagt sie.
  pt:
    name: Castanheiro
    synonyms: [Castanha-portuguesa, Castanha]
    care: Vigie os cancros alaranjados na casca e desinfete as ferramentas entre árvores. Recolha a cada um ou dois dias, descarte as castanhas que boiarem e guarde as outras no frio, pois estragam depressa.
    sowing: Plante na dormência duas variedades compatíveis, em porta-enxerto resistente à tinta. Castanhas para semear nunca devem secar.
    soil: Ácido, profundo e com declive que drene; não vinga em terreno calcário.
  it:
    name: Castagno
    synonyms: [Castagna, Marrone]
    care: Controlla i cancri aranciati sulla corteccia e disinfetta gli attrezzi tra un albero e l'altro. Raccogli quasi ogni giorno, scarta le castagne che galleggiano e tieni le altre al freddo, perché si guastano presto.
    sowing: Pianta a riposo due varietà compatibili su portinnesto resistente al mal dell'inchiostro. Le castagne da seme non devono mai seccare.
    soil: Acido, profondo e in pendio per sgrondare; sul calcare non riesce.
  tr:
    name: Kestane
    synonyms: [Anadolu kestanesi]
    care: Kabukta çökük turuncu kanser yaralarını gözleyin, aletleri ağaçtan ağaca dezenfekte edin. Bir iki günde bir toplayın, suda yüzenleri atın, kalanı çabuk bozulduğu için soğukta saklayın.
    sowing: Mürekkep hastalığına dayanıklı anaca aşılı, uyumlu iki çeşidi uykudayken dikin. Tohumluk kestane asla kurumamalıdır.
    soil: Asitli, derin ve suyunu akıtacak kadar eğimli toprak; kireçte yetişmez.
  ar:
    name: الكستناء
    synonyms: [أبو فروة, قسطل, شاه بلوط]
    care: راقب التقرحات البرتقالية الغائرة في اللحاء وعقّم الأدوات بين شجرة وأخرى. اجمع الثمار كل يوم أو يومين، واطرح ما يطفو في الماء واحفظ الباقي باردًا لأنه سريع التلف.
    sowing: اغرس في السكون صنفين متوافقين على أصل مقاوم لمرض الحبر. ثمار البذار يجب ألا تجف أبدًا.
    soil: حمضية عميقة فيها انحدار يصرف الماء، ولا ينجح في الأرض الكلسية.
