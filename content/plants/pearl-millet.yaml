botanical: Pennisetum glaucum
family: Poaceae
group: grain
life: annual
part: fruit
sun: full
frost: tender
harvest: { days: 85, from: sowing }
soilPh: [5.5, 7.0]
spacingCm: 20
depthCm: 2
weeks:
  sow: [2, 8]
problems: [downy-mildew, birds, ergot, stem-borers, smut]
text:
  en:
    name: Pearl millet
    synonyms: [Bajra, Bulrush millet]
    care: Thin early and let the survivors tiller. Cut the spikes in several passes as they ripen, or mow for fodder before heading, leaving a tall stubble to regrow.
    sowing: Sow with the first soaking rain of the warm season, a pinch to each hole, and firm it well.
    soil: Yields on hot, poor sand, but will not stand days of waterlogging.
    toxic: Drought-stressed or heavily fed stems can give ruminants nitrate poisoning, and ergot-infected heads harm all stock.
  es:
    name: Mijo perla
    synonyms: [Mijo perlado, Bajra]
    care: Aclara pronto y deja ahijar las plantas que queden. Corta las espigas en varias pasadas según maduren, o siega para forraje antes de espigar, dejando rastrojo alto para el rebrote.
    sowing: Siembra con la primera lluvia abundante de la estación cálida, una pizca por hoyo, y aprieta bien.
    soil: Rinde en arenas pobres y calientes, pero no soporta días de encharcamiento.
    toxic: Los tallos con sequía o muy abonados pueden intoxicar por nitratos a los rumiantes, y las espigas con cornezuelo dañan a todo el ganado.
  fr:
    name: Mil
    synonyms: [Mil à chandelle, Millet perlé, Petit mil]
    care: Démariez tôt et laissez taller les pieds gardés. Coupez les chandelles en plusieurs passages selon leur maturité, ou fauchez en fourrage avant l'épiaison, assez haut pour la repousse.
    sowing: Semez à la première grosse pluie de la saison chaude, une pincée par poquet, et tassez bien.
    soil: Il produit sur sable pauvre et brûlant, mais ne supporte pas des jours d'engorgement.
    toxic: Les tiges assoiffées ou trop fertilisées peuvent intoxiquer les ruminants par les nitrates, et les épis ergotés nuisent à tout le bétail.
  de:
    name: Perlhirse
    synonyms: [Rohrkolbenhirse, Bajra]
    care: Früh vereinzeln und die übrigen Pflanzen bestocken lassen. Die Kolben je nach Reife in mehreren Gängen schneiden oder vor dem Schieben als Futter mähen, mit hoher Stoppel für den Nachwuchs.
    sowing: Mit dem ersten ergiebigen Regen der warmen Jahreszeit eine Prise je Loch säen und gut andrücken.
    soil: Trägt auf heißem, armem Sand, verträgt aber keine tagelange Nässe.
    toxic: Stängel können Wiederkäuer nach Dürre oder starker Düngung mit Nitrat vergiften, und Kolben mit Mutterkorn schaden allem Vieh.
  pt:
    name: Milheto
    synonyms: [Mexoeira, Massango]
    care: Desbaste cedo e deixe perfilhar as plantas que ficarem. Corte as espigas em várias passadas conforme amadurecem, ou ceife para forragem antes de espigar, deixando resteva alta para a rebrota.
    sowing: Semeie com a primeira chuva forte da estação quente, uma pitada por cova, e firme bem.
    soil: Rende em areia pobre e quente, mas não suporta dias de encharcamento.
    toxic: Colmos sob seca ou muito adubados podem intoxicar ruminantes por nitrato, e espigas com esporão (ergot) fazem mal a todo o gado.
  it:
    name: Miglio perlato
    synonyms: [Bajra, Miglio africano]
    care: Diradare presto e lasciar accestire le piante rimaste. Tagliare le spighe in più passaggi man mano che maturano, o falciare da foraggio prima della spigatura, lasciando stoppie alte per il ricaccio.
    sowing: Seminare alla prima pioggia abbondante della stagione calda, un pizzico per buca, e comprimere bene.
    soil: Rende su sabbie povere e roventi, ma non sopporta giorni di ristagno.
    toxic: Gli steli assetati o troppo concimati possono intossicare i ruminanti con i nitrati, e le spighe con sclerozi nuocciono a tutto il bestiame.
  tr:
    name: İnci darısı
    synonyms: [Hint darısı, Bajra]
    care: Erken seyreltin, kalanları kardeşlenmeye bırakın. Başakları olgunlaştıkça birkaç seferde kesin ya da yem için başaklanmadan, yeniden sürsün diye yüksekten biçin.
    sowing: Sıcak mevsimin ilk doyurucu yağmuruyla her ocağa bir tutam atıp iyice bastırın.
    soil: Sıcak, fakir kumda ürün verir ama günlerce süren göllenmeye dayanmaz.
    toxic: Kurak görmüş ya da çok gübrelenmiş saplar geviş getirenlerde nitrat zehirlenmesi yapabilir; mahmuzlu başaklar bütün hayvanlara zararlıdır.
  ar:
    name: دخن لؤلؤي
    synonyms: [دخن, قصب, إيلان]
    care: خفّه مبكرًا ودع الباقي يتفرع. اقطع السنابل على دفعات مع نضجها، أو حشّه علفًا قبل طرد السنابل تاركًا عقبًا عاليًا لينمو ثانية.
    sowing: ازرعه مع أول مطر غزير في الموسم الدافئ، بضع حبات في كل جورة، واكبس التراب جيدًا.
    soil: يغلّ في الرمل الحار الفقير، لكنه لا يحتمل الغدق أيامًا.
    toxic: السيقان العطشى أو المفرطة التسميد قد تسمم المجترات بالنترات، والسنابل المصابة بالإرغوت تضر كل الماشية.
