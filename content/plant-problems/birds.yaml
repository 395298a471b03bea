kind: pest
text:
  en:
    name: Birds
    signs: Seedlings are pulled up, leaves torn to the ribs and ripening fruit or grain pecked, mostly in the early morning.
    remedy: Stretch fine netting taut and peg the edges so that nothing gets tangled. On larger plots, move scarers every few days and harvest as soon as the crop is ready.
  es:
    name: Pájaros
    signs: Aparecen plántulas arrancadas, hojas desgarradas y frutos o granos picoteados, sobre todo a primera hora.
    remedy: Tensa una red fina y sujeta los bordes para que ningún animal se enrede. En parcelas grandes, cambia de sitio los espantapájaros cada pocos días y cosecha sin demora.
  fr:
    name: Oiseaux
    signs: Des semis sont arrachés, des feuilles déchirées et les fruits ou grains mûrs becquetés, surtout au petit matin.
    remedy: Tendez bien un filet fin et fixez ses bords pour qu'aucune bête ne s'y prenne. En plein champ, déplacez souvent les effaroucheurs et récoltez dès que possible.
  de:
    name: Vögel
    signs: Keimlinge sind ausgezupft, Blätter bis auf die Rippen zerrissen und reifende Früchte oder Körner angepickt, meist frühmorgens.
    remedy: Feine Netze straff spannen und am Rand feststecken, damit sich kein Tier verfängt. Auf größeren Flächen Scheuchen alle paar Tage umstellen und ohne Verzug ernten.
  pt:
    name: Pássaros
    signs: Há mudas arrancadas, folhas rasgadas e frutos ou grãos bicados, sobretudo de manhã cedo.
    remedy: Estique bem uma rede fina e prenda as bordas para nenhum animal se enroscar. Em áreas maiores, mude os espantalhos de lugar a cada poucos dias e colha assim que puder.
  it:
    name: Uccelli
    signs: Le piantine sono estirpate, le foglie lacerate e i frutti o i chicchi beccati, soprattutto di primo mattino.
    remedy: Tendere bene una rete fine e fissarne i bordi perché nessun animale si impigli. In pieno campo spostare i dissuasori ogni pochi giorni e raccogliere appena possibile.
  tr:
    name: Kuşlar
    signs: Çoğunlukla sabah erkenden filizler sökülür, yapraklar yırtılır, olgunlaşan meyve ve taneler gagalanır.
    remedy: İnce fileyi gergin çekin, hayvan dolanmasın diye kenarlarını sabitleyin. Geniş alanda korkulukların yerini birkaç günde bir değiştirin ve hasadı bekletmeyin.
  ar:
    name: الطيور
    signs: بادرات مقلوعة وأوراق ممزقة وثمار أو حبوب منقورة، وأكثر ذلك في الصباح الباكر.
    remedy: شدّ شبكًا دقيقًا وثبّت أطرافه كي لا يعلق به حيوان. في المساحات الكبيرة انقل الفزاعات كل بضعة أيام واحصد فور النضج.
