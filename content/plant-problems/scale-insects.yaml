kind: pest
text:
  en:
    name: Scale insects
    signs: Fixed brown or white shells crust twigs and leaf veins, often with sooty mould and weak growth.
    remedy: Scrub off light attacks, prune out crusted wood and band trunks against ants. Smother the rest with horticultural oil in dormancy or when the young are crawling.
  es:
    name: Cochinillas y escamas
    signs: Escudos fijos, pardos o blancos, cubren ramillas y nervios, a menudo con negrilla y poco vigor.
    remedy: Cepilla los focos leves, poda las ramas cubiertas y pon bandas contra las hormigas. Asfixia el resto con aceite agrícola en reposo o cuando salgan las crías.
  fr:
    name: Cochenilles à bouclier et à carapace
    signs: Des coques fixes, brunes ou blanches, encroûtent rameaux et nervures, souvent avec fumagine et pousse faible.
    remedy: Brossez les petits foyers, taillez le bois encroûté et posez des bandes contre les fourmis. Étouffez le reste à l'huile horticole en hiver ou à la sortie des larves.
  de:
    name: Schildläuse
    signs: Festsitzende braune oder weiße Schilde verkrusten Zweige und Blattadern, oft mit Rußtau und schwachem Wuchs.
    remedy: Leichten Befall abbürsten, verkrustetes Holz ausschneiden und Leimringe gegen Ameisen anlegen. Den Rest in der Ruhezeit oder beim Schlupf der Larven mit einem Ölpräparat ersticken.
  pt:
    name: Cochonilhas de carapaça
    signs: Escamas fixas, castanhas ou brancas, cobrem ramos e nervuras, muitas vezes com fumagina e pouco vigor.
    remedy: Escove os focos leves, pode os ramos tomados e ponha faixas contra formigas. Sufoque o resto com óleo agrícola na dormência ou quando as ninfas saírem.
  it:
    name: Cocciniglie a scudetto
    signs: Scudetti fissi, bruni o bianchi, incrostano rametti e nervature, spesso con fumaggine e crescita stentata.
    remedy: Spazzolare gli attacchi lievi, potare i rami incrostati e mettere fasce contro le formiche. Soffocare il resto con olio bianco a riposo o all'uscita delle neanidi.
  tr:
    name: Kabuklu bitler ve koşniller
    signs: Kahverengi ya da beyaz, kımıldamayan kabuklar dalları ve damarları kaplar; çoğu kez karaballık ve zayıf gelişme eşlik eder.
    remedy: Azsa fırçalayın, kaplanmış dalları budayın, gövdeye karınca bandı sarın. Kalanını kış uykusunda ya da yavrular yürürken tarımsal yağla boğun.
  ar:
    name: الحشرات القشرية
    signs: قشور ثابتة بنية أو بيضاء تكسو الأغصان وعروق الأوراق، وكثيرًا ما يرافقها عفن أسود وضعف في النمو.
    remedy: افرك الإصابة الخفيفة بفرشاة، وقلّم الأغصان المكسوة، وطوّق الجذوع ضد النمل. اخنق الباقي بزيت زراعي وقت السكون أو عند خروج الحوريات.
