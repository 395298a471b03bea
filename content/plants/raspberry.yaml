botanical: Rubus idaeus
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 4
soilPh: [5.5, 6.5]
spacingCm: 50
weeks:
  plantOut: [-6, -1]
autumnWeeks: [-2, 5]
problems: [cane-blight, grey-mould, root-rot, fruit-worms, fruit-flies]
text:
  en:
    name: Raspberry
    synonyms: [Red raspberry]
    care: On summer kinds, cut out the fruited canes after picking and tie the new ones to wires. Autumn kinds are simpler, with every cane cut to the ground in late winter.
    sowing: Plant dormant canes shallowly in a row and shorten them to knee height. Suckers from healthy plants transplant well.
    soil: Cool, loose and slightly acid under mulch; make a ridge on wet clay.
  es:
    name: Frambueso
    synonyms: [Frambuesa, Sangüeso]
    care: En las variedades de verano, corta las cañas que ya produjeron y ata las nuevas a los alambres. Las remontantes son más sencillas, pues se siegan a ras a finales de invierno.
    sowing: Planta las cañas en reposo, poco hondas y en hilera, y rebájalas a la rodilla. Los hijuelos sanos se trasplantan bien.
    soil: Fresco, mullido, algo ácido y acolchado; sobre arcilla húmeda, haz un lomo.
  fr:
    name: Framboisier
    synonyms: [Framboise]
    care: Sur les non-remontants, coupez les cannes ayant produit et palissez les nouvelles. Les remontants sont plus simples, puisqu'on peut tout rabattre au ras du sol en fin d'hiver.
    sowing: Plantez les cannes au repos, en ligne et peu profond, puis recoupez à hauteur de genou. Les drageons sains reprennent bien.
    soil: Frais, meuble, légèrement acide et paillé ; sur billon en argile humide.
  de:
    name: Himbeere
    synonyms: [Sommerhimbeere, Herbsthimbeere]
    care: Bei Sommersorten die abgetragenen Ruten nach der Ernte entfernen und die jungen an Drähte binden. Herbstsorten sind einfacher, denn im Spätwinter werden alle Ruten bodeneben abgeschnitten.
    sowing: Ruhende Ruten flach in Reihe pflanzen und auf Kniehöhe kürzen. Ausläufer gesunder Stöcke lassen sich gut versetzen.
    soil: Kühl, locker, leicht sauer und gemulcht; auf nassem Ton einen Damm aufschütten.
  pt:
    name: Framboeseira
    synonyms: [Framboesa, Framboeseiro]
    care: Nas variedades de verão, corte as hastes que já produziram e amarre as novas aos arames. As de outono são mais simples, bastando cortar tudo rente no fim do inverno.
    sowing: Plante as hastes dormentes, rasas e em linha, e encurte à altura do joelho. Rebentos sadios pegam bem.
    soil: Fresco, fofo, levemente ácido e coberto; em argila úmida, levante um camalhão.
  it:
    name: Lampone
    synonyms: [Lampone rosso]
    care: Nelle varietà unifere taglia i tralci che hanno prodotto e lega i nuovi ai fili. Le rifiorenti sono più semplici, perché a fine inverno si rade tutto a terra.
    sowing: Pianta i tralci a riposo, in fila e poco profondi, e accorciali al ginocchio. I polloni sani si trapiantano bene.
    soil: Fresco, soffice, subacido e pacciamato; su argilla umida rialza la fila.
  tr:
    name: Ahududu
    synonyms: [Frambuaz, Ağaç çileği]
    care: Yazlık çeşitlerde meyve vermiş sürgünleri hasattan sonra kesip yenilerini tele bağlayın. Güzlük çeşitler daha kolaydır; kış sonunda bütün sürgünler dipten biçilir.
    sowing: Uykudaki fidanları sıraya yüzlek dikip diz boyundan kesin. Sağlıklı bitkilerin kök sürgünleri kolay tutar.
    soil: Serin, gevşek, hafif asitli ve malçlı toprak; ıslak kilde sırt yapın.
  ar:
    name: توت العليق الأحمر
    synonyms: [فرامبواز, رازبري]
    care: في الأصناف الصيفية اقطع القصبات التي أثمرت واربط الجديدة بالأسلاك. الأصناف الخريفية أسهل، إذ تُقص قصباتها كلها عند الأرض أواخر الشتاء.
    sowing: اغرس القصبات الساكنة سطحيًا في صف وقصّرها إلى ارتفاع الركبة. خلفات النباتات السليمة تُنقل بنجاح.
    soil: باردة هشة خفيفة الحموضة تحت غطاء، وتُرفع خطوطًا فوق الطين الرطب.
